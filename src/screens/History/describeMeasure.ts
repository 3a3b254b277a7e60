import {computeAverage} from '@analysis/trends/computeAverage'
import {TREND_TEXT} from '@constants/wording/trends'
import {Trends} from '@service/history/readTrends'
import {Tone} from '@styles/colors'

import {Measure} from './metrics'

/** The formatted values of a chart card. */
export interface CardFigures {
  average: string
  /** Null when the previous period has no values. */
  change: string | null
  changeTone?: Tone
  count: number
  /** One per day, null where missing. */
  readouts: (string | null)[]
}

const describeChange = (change: number, {formatChange}: Measure): string =>
  change === 0 ? TREND_TEXT.noChange : TREND_TEXT.change(formatChange(Math.abs(change)), change > 0)

const getChangeTone = (change: number | null, {better}: Measure): Tone => {
  if (!change || !better) return 'quiet'

  return better === (change > 0 ? 'more' : 'less') ? 'good' : 'dawn'
}

export const describeMeasure = ({days, previousDays}: Trends, measure: Measure): CardFigures => {
  const roundValue = (value: number): number => Number(value.toFixed(measure.decimals ?? 0))
  const {values, mean, count} = computeAverage(days, measure.select)
  const previousMean = computeAverage(previousDays, measure.select).mean
  const average = roundValue(mean ?? 0)

  // Computed from the rounded averages, so that it matches the value displayed for the previous period.
  const change = previousMean === null ? null : roundValue(average - roundValue(previousMean))

  return {
    average: measure.format(average),
    change: change === null ? null : describeChange(change, measure),
    changeTone: getChangeTone(change, measure),
    count,
    readouts: values.map(value => (value === null ? null : measure.format(roundValue(value))))
  }
}
