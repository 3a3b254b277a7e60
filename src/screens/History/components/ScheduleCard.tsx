import {ReactNode} from 'react'

import {Schedule, summariseSchedule} from '@analysis/trends/summariseSchedule'
import {AppText} from '@components/AppText'
import {BarDatum, Bars} from '@components/charts/Bars'
import {createClockAxis} from '@components/charts/valueAxes'
import {TREND_TEXT} from '@constants/wording/trends'
import {Trends} from '@service/history/readTrends'
import {useTimeFormat} from '@store/device/useTimeFormat'
import {formatDuration} from '@utility/formatDuration'
import {getCircularDifference} from '@utility/timeOfDay'

import {GraphCard} from './GraphCard'

const describeShift = (previous: Schedule, current: Schedule): string => {
  const shift = getCircularDifference(Math.round(previous.bed), Math.round(current.bed))

  return shift === 0 ? TREND_TEXT.noChange : TREND_TEXT.bedtimeShift(formatDuration(Math.abs(shift)), shift > 0)
}

export const ScheduleCard = ({trends}: {trends: Trends}): ReactNode => {
  const format = useTimeFormat()
  const schedule = summariseSchedule(trends.days)
  const previous = summariseSchedule(trends.previousDays)

  if (!schedule) return null

  const {spans, count, bedSpreadMin, wakeSpreadMin} = schedule
  const formatSpan = ({bed, wake}: Pick<Schedule, 'bed' | 'wake'>): string =>
    `${format.formatMinute(bed)} – ${format.formatMinute(wake)}`

  const bars = spans.flatMap((span, column): BarDatum[] =>
    span ? [{column, from: span.bed, to: span.wake, tone: 'deep'}] : []
  )

  return (
    <GraphCard
      title={TREND_TEXT.schedule}
      trends={trends}
      figures={{
        average: formatSpan(schedule),
        change: previous && describeShift(previous, schedule),
        count,
        readouts: spans.map(span => span && formatSpan(span))
      }}
      axis={createClockAxis(
        bars.flatMap(({from, to}) => [from, to]),
        format.formatAxisHour
      )}
      renderPlot={plot => <Bars plot={plot} bars={bars} />}>
      {count > 1 && (
        <AppText type="caption" tone="quiet">
          {TREND_TEXT.regularity(formatDuration(bedSpreadMin), formatDuration(wakeSpreadMin))}
        </AppText>
      )}
    </GraphCard>
  )
}
