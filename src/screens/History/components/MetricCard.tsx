import {ReactElement, ReactNode} from 'react'

import {computeAverage} from '@analysis/trends/computeAverage'
import {BarDatum, Bars} from '@components/charts/Bars'
import {DottedLine} from '@components/charts/DottedLine'
import {Trends} from '@service/history/readTrends'

import {describeMeasure} from '../describeMeasure'
import {Metric} from '../metrics'
import {GraphCard} from './GraphCard'

interface Props {
  trends: Trends
  metric: Metric
  /** Bars that reach this value use the `good` tone. */
  goal?: number
  action?: ReactNode
}

export const MetricCard = ({trends, metric, goal, action}: Props): ReactElement => {
  const {values} = computeAverage(trends.days, metric.select)

  const bars = values.flatMap((to, column): BarDatum[] =>
    to === null ? [] : [{column, from: 0, to, tone: to >= (goal ?? Infinity) ? 'good' : metric.tone}]
  )

  return (
    <GraphCard
      title={metric.title}
      trends={trends}
      figures={describeMeasure(trends, metric)}
      axis={metric.createAxis([...values, goal ?? null])}
      goal={goal}
      action={action}
      renderPlot={plot =>
        metric.isLine ? <DottedLine plot={plot} values={values} tone={metric.tone} /> : <Bars plot={plot} bars={bars} />
      }
    />
  )
}
