import {computeAverage} from '@analysis/trends/computeAverage'
import {TREND_TEXT} from '@constants/wording/trends'
import {Trends} from '@service/history/readTrends'

import {Measure} from './metrics'

/** The formatted values of a chart card. */
export interface CardFigures {
  average: string
  /** Null when the previous period has no values. */
  change: string | null
  count: number
  /** One per day, null where missing. */
  readouts: (string | null)[]
}

export const describeMeasure = ({days, previousDays}: Trends, measure: Measure): CardFigures => {
  const roundValue = (value: number): number => Number(value.toFixed(measure.decimals ?? 0))
  const {values, mean, count} = computeAverage(days, measure.select)
  const previousMean = computeAverage(previousDays, measure.select).mean
  const average = roundValue(mean ?? 0)

  // Computed from the rounded averages, so that it matches the value displayed for the previous period.
  const describeChange = (previous: number): string => {
    const change = roundValue(average - roundValue(previous))

    return change === 0 ? TREND_TEXT.noChange : TREND_TEXT.change(measure.formatChange(Math.abs(change)), change > 0)
  }

  return {
    average: measure.format(average),
    change: previousMean === null ? null : describeChange(previousMean),
    count,
    readouts: values.map(value => (value === null ? null : measure.format(roundValue(value))))
  }
}
