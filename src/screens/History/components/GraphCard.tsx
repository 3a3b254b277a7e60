import {ReactElement, ReactNode, useMemo, useState} from 'react'

import {Period} from '@analysis/trends/period'
import {Card} from '@components/Card'
import {DayChart} from '@components/charts/DayChart'
import {GapMarks} from '@components/charts/GapMarks'
import {Plot, ValueAxis} from '@components/charts/Plot'
import {TREND_TEXT} from '@constants/wording/trends'
import {Trends} from '@service/history/readTrends'
import {formatIsoDate} from '@utility/dateFormats'

import {CardFigures} from '../describeMeasure'
import {CardSummary} from './CardSummary'
import {DayReadout} from './DayReadout'

interface Props {
  title: string
  trends: Trends
  figures: CardFigures
  axis: ValueAxis
  goal?: number
  action?: ReactNode
  renderPlot: (plot: Plot) => ReactNode
  /** Rendered below the chart. */
  children?: ReactNode
}

const getColumnLabels = ({unit, dates}: Period): string[] =>
  unit === 'week'
    ? dates.map(date => formatIsoDate(date, 'weekdayLetters'))
    : dates.map((_, index) => (index % 7 === 0 ? String(index + 1) : ''))

/** A per-day chart with its average, its change from the previous period and its night count. */
export const GraphCard = ({title, trends, figures, axis, goal, action, renderPlot, children}: Props): ReactElement => {
  const {days, elapsedDayCount, period} = trends
  const {average, change, count, readouts} = figures
  const [selected, setSelected] = useState<number | null>(null)
  const basis = TREND_TEXT.basis(count, elapsedDayCount)
  const gaps = readouts.slice(0, elapsedDayCount).flatMap((readout, column) => (readout ? [] : column))

  const summary = useMemo(() => {
    const daily = readouts.map(
      (readout, column) => readout && `${formatIsoDate(days[column].date, 'weekdayAndDay')}: ${readout}`
    )

    return [title, average, change, basis, ...daily].filter(Boolean).join('. ')
  }, [title, average, change, basis, readouts, days])

  return (
    <Card title={title} aside={action}>
      <CardSummary figures={figures} basis={basis} />

      <DayChart
        summary={summary}
        labels={getColumnLabels(period)}
        axis={axis}
        goal={goal}
        selected={selected}
        onSelect={setSelected}>
        {plot => (
          <>
            <GapMarks plot={plot} columns={gaps} />

            {renderPlot(plot)}
          </>
        )}
      </DayChart>

      {children}

      {selected !== null && <DayReadout day={days[selected]} readout={readouts[selected]} />}
    </Card>
  )
}
