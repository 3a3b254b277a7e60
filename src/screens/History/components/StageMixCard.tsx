import {ReactElement} from 'react'

import {cumsum} from 'd3-array'

import {computeAverage} from '@analysis/trends/computeAverage'
import {Day} from '@analysis/trends/summariseDays'
import {BarDatum, Bars} from '@components/charts/Bars'
import {StageLegend} from '@components/charts/StageLegend'
import {createDurationAxis} from '@components/charts/valueAxes'
import {TREND_TEXT} from '@constants/wording/trends'
import {STAGES} from '@data/models/Stage'
import {Trends} from '@service/history/readTrends'
import {formatDuration} from '@utility/formatDuration'

import {describeMeasure} from '../describeMeasure'
import {Measure} from '../metrics'
import {GraphCard} from './GraphCard'

const BOTTOM_UP = [...STAGES].reverse()

const DEEP_AND_REM: Measure = {
  select: ({stageMin}) => stageMin.deep + stageMin.rem,
  format: minutes => TREND_TEXT.deepAndRem(formatDuration(minutes)),
  formatChange: formatDuration,
  better: 'more'
}

const toStack = ({sleep}: Day, column: number): BarDatum[] => {
  if (!sleep) return []

  const tops = cumsum(BOTTOM_UP, stage => sleep.stageMin[stage])

  return BOTTOM_UP.map((tone, layer) => ({column, from: tops[layer - 1] ?? 0, to: tops[layer], tone})).filter(
    ({from, to}) => to > from
  )
}

export const StageMixCard = ({trends}: {trends: Trends}): ReactElement => {
  const bars = trends.days.flatMap(toStack)

  return (
    <GraphCard
      title={TREND_TEXT.stageMix}
      trends={trends}
      figures={describeMeasure(trends, DEEP_AND_REM)}
      axis={createDurationAxis(bars.map(({to}) => to))}
      renderPlot={plot => <Bars plot={plot} bars={bars} maxRadius={1.5} />}>
      <StageLegend
        rows={STAGES.map(stage => ({
          stage,
          minutes: computeAverage(trends.days, sleep => sleep.stageMin[stage]).mean ?? 0
        }))}
      />
    </GraphCard>
  )
}
