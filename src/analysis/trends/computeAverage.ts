import {count, mean} from 'd3-array'

import {Day, DaySleep} from './summariseDays'

interface Average {
  /** One value per day, null where missing. */
  values: (number | null)[]
  mean: number | null
  /** Number of non-null values. */
  count: number
}

export const computeAverage = (days: Day[], select: (sleep: DaySleep) => number | null): Average => {
  const values = days.map(({sleep}) => sleep && select(sleep))

  return {values, mean: mean(values) ?? null, count: count(values)}
}
