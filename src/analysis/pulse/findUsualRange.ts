import {median} from 'd3-array'

import {MAX_BPM, MIN_BPM} from '@data/models/Pulse'

export const USUAL_RANGE_MIN_READINGS = 5

// Two median deviations either way hold about four in five normally spread readings.
const SPREAD_FACTOR = 2
// A difference this small is within the error of one reading.
const MIN_SPREAD_BPM = 2

/** The range around the median that most of a person's readings fall in, or null while there are too few. */
export const findUsualRange = (bpms: number[]): {low: number; high: number} | null => {
  const middle = median(bpms)

  if (middle === undefined || bpms.length < USUAL_RANGE_MIN_READINGS) return null

  const medianDeviation = median(bpms, bpm => Math.abs(bpm - middle)) ?? 0
  const spread = Math.max(MIN_SPREAD_BPM, SPREAD_FACTOR * medianDeviation)

  return {low: Math.max(MIN_BPM, Math.round(middle - spread)), high: Math.min(MAX_BPM, Math.round(middle + spread))}
}
