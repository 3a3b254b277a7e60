import {max, median, range} from 'd3-array'

import {clamp} from '@utility/clamp'

import {SAMPLE_RATE_HZ} from './pulseBand'

// Longer than one period at 35 bpm.
const WINDOW_SIZE = 2 * SAMPLE_RATE_HZ
const EXPOSURE_STEP_FACTOR = 2.5

/** Returns the first difference of `values`, clamped to the median upstroke slope. Exposure steps become 0. */
export const computeSlopes = (values: number[]): number[] => {
  const slopes = values.map((value, index) => value - values[Math.max(0, index - 1)])
  const windows = range(0, slopes.length, WINDOW_SIZE).map(start => slopes.slice(start, start + WINDOW_SIZE))
  const limit = median(windows, windowSlopes => max(windowSlopes, Math.abs)) ?? 0

  return slopes.map(slope => (Math.abs(slope) > EXPOSURE_STEP_FACTOR * limit ? 0 : clamp(slope, -limit, limit)))
}
