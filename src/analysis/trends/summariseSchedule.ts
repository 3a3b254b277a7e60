import {greatestIndex, mean, sort} from 'd3-array'

import {DAY_MIN} from '@constants/time'
import {wrapMinutes} from '@utility/timeOfDay'
import {getMinuteOfDay} from '@utility/wallClock'

import {Day} from './summariseDays'

/** Minutes of day, unwrapped past 1440, so that times around midnight compare and average correctly. */
interface SleepSpan {
  bed: number
  wake: number
}

export interface Schedule extends SleepSpan {
  spans: (SleepSpan | null)[]
  count: number
  /** Mean absolute deviation of the bedtimes and of the wake times. */
  bedSpreadMin: number
  wakeSpreadMin: number
}

/** Returns the bedtime that follows the largest circular gap in `bedtimes`. */
const findEarliestBedtime = (bedtimes: number[]): number => {
  const sorted = sort(bedtimes)
  const gaps = sorted.map((time, index) => time - (sorted[index - 1] ?? sorted[sorted.length - 1] - DAY_MIN))

  return sorted[greatestIndex(gaps) ?? 0]
}

export const summariseSchedule = (days: Day[]): Schedule | null => {
  const clockTimes = days.map(({sleep}) => {
    if (!sleep) return null

    const {startAt, endAt, timeZone} = sleep.longest

    return {bed: getMinuteOfDay(Date.parse(startAt), timeZone), wake: getMinuteOfDay(Date.parse(endAt), timeZone)}
  })

  const earliest = findEarliestBedtime(clockTimes.flatMap(times => times?.bed ?? []))

  const spans = clockTimes.map(times => {
    if (!times) return null

    const bed = earliest + wrapMinutes(times.bed - earliest)

    return {bed, wake: bed + wrapMinutes(times.wake - times.bed)}
  })

  const tracked = spans.filter(span => span !== null)
  const bed = mean(tracked, span => span.bed)
  const wake = mean(tracked, span => span.wake)

  if (bed === undefined || wake === undefined) return null

  return {
    spans,
    count: tracked.length,
    bed,
    wake,
    bedSpreadMin: mean(tracked, span => Math.abs(span.bed - bed)) ?? 0,
    wakeSpreadMin: mean(tracked, span => Math.abs(span.wake - wake)) ?? 0
  }
}
