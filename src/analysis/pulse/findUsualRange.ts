import {median} from 'd3-array'

import {MAX_BPM, MIN_BPM} from '@data/models/Pulse'

export const USUAL_RANGE_MIN_READINGS = 5

// The median ± 2 median absolute deviations covers 82% of a normal distribution.
const DEVIATION_FACTOR = 2
// A smaller difference is within the measurement error.
const MIN_MARGIN_BPM = 2

/** Returns the range around the median that holds most of `bpms`, or null below USUAL_RANGE_MIN_READINGS values. */
export const findUsualRange = (bpms: number[]): {low: number; high: number} | null => {
  const medianBpm = median(bpms)

  if (medianBpm === undefined || bpms.length < USUAL_RANGE_MIN_READINGS) return null

  const medianDeviation = median(bpms, bpm => Math.abs(bpm - medianBpm)) ?? 0
  const margin = Math.max(MIN_MARGIN_BPM, DEVIATION_FACTOR * medianDeviation)

  return {
    low: Math.max(MIN_BPM, Math.round(medianBpm - margin)),
    high: Math.min(MAX_BPM, Math.round(medianBpm + margin))
  }
}
