import {range} from 'd3-array'

import {EPOCHS_PER_MINUTE} from '@constants/time'
import {EpochSeries} from '@data/models/Epoch'

type TimeClues = Record<'justInBed' | 'lateness' | 'pastFirstHour' | 'cycleSine' | 'cycleCosine', number[]>

const SETTLING_MIN = 15
const FIRST_HOUR_MIN = 60
const CYCLE_MIN = 90
// The weights know nothing of longer nights, so lateness stops growing here.
const USUAL_NIGHT_MIN = 8 * 60

/** What the time of night says of each tracked epoch. Cycles count from the tracked epoch `settledAt`. */
export const toTimeClues = (activity: EpochSeries, settledAt: number): TimeClues => {
  const tracked = range(activity.length).filter(at => activity[at] !== null)

  const minutesSince = (origin: number): number[] =>
    tracked.map(at => Math.max(0, at - tracked[origin]) / EPOCHS_PER_MINUTE)

  const settledMin = minutesSince(settledAt)
  const cycleAngles = settledMin.map(minute => (2 * Math.PI * minute) / CYCLE_MIN)

  return {
    justInBed: minutesSince(0).map(minute => Math.exp(-minute / SETTLING_MIN)),
    lateness: settledMin.map(minute => Math.min(1, minute / USUAL_NIGHT_MIN)),
    pastFirstHour: settledMin.map(minute => Number(minute >= FIRST_HOUR_MIN)),
    cycleSine: cycleAngles.map(Math.sin),
    cycleCosine: cycleAngles.map(Math.cos)
  }
}
