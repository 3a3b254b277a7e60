import {range} from 'd3-array'

import {compareTags, TAG_WINDOW_DAYS, TagComparison} from '@analysis/trends/compareTags'
import {Period, getPreviousPeriod, shiftDate} from '@analysis/trends/period'
import {Day, getDaySleeps, summariseDays} from '@analysis/trends/summariseDays'

import {readNightsBetween} from './readNights'
import {Sql} from '../database/Database'

export interface Trends {
  period: Period
  days: Day[]
  previousDays: Day[]
  /** Number of the period's days up to today. */
  elapsedDayCount: number
  tags: TagComparison[]
}

/** Runs one query for `TAG_WINDOW_DAYS` days, which also covers the previous period. */
export const readTrends = async (sql: Sql, period: Period, today: string): Promise<Trends> => {
  const lastElapsedDate = period.last < today ? period.last : today
  const tagDates = range(1 - TAG_WINDOW_DAYS, 1).map(offset => shiftDate(lastElapsedDate, offset))
  const nights = await readNightsBetween(sql, tagDates[0], period.last)
  const days = summariseDays(period.dates, nights)

  return {
    period,
    days,
    previousDays: summariseDays(getPreviousPeriod(period).dates, nights),
    elapsedDayCount: days.filter(({date, sleep}) => date <= today || sleep).length,
    tags: compareTags(getDaySleeps(summariseDays(tagDates, nights)))
  }
}
