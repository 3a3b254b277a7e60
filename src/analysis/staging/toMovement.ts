import {max, mean, median, pairs, quantile, quantileSorted} from 'd3-array'

import {EpochSeries} from '@data/models/Epoch'
import {clamp} from '@utility/clamp'

import {isNearHandling} from './isNearHandling'
import {mapSortedWindows} from './mapSortedWindows'

const RESTING_WINDOW_EPOCHS = 41
const RESTING_QUANTILE = 0.25
const LARGEST_QUANTILE = 0.99
// A hand shakes the phone far more than a mattress does, and would make the sleeper's movements look like noise.
// So it counts as the sleeper's largest movement, though never as less than this share of itself.
const MIN_HANDLING_WEIGHT = 0.1
const SMALLEST_MOVEMENT = 0.02
const NOISE_IN_STEPS = 6

const measureLargest = (excess: number[]): number => {
  const largestInBed = max(excess.filter((_, at) => !isNearHandling(at, excess.length))) ?? 0
  const damp = (size: number): number => clamp(largestInBed, size * MIN_HANDLING_WEIGHT, size)
  const sizes = excess.map((size, at) => (isNearHandling(at, excess.length) ? damp(size) : size))
  const cutOff = quantile(sizes, LARGEST_QUANTILE) ?? 0

  return mean(sizes.filter(size => size > 0 && size >= cutOff)) ?? 0
}

/**
 * One value per tracked epoch: its activity above the resting level, in units of the night's largest movements, or
 * zero where that is only noise.
 */
export const toMovement = (activity: EpochSeries): number[] => {
  const tracked = activity.filter(value => value !== null)
  const resting = mapSortedWindows(tracked, RESTING_WINDOW_EPOCHS, near => quantileSorted(near, RESTING_QUANTILE) ?? 0)
  const excess = tracked.map((value, at) => Math.max(0, value - resting[at]))
  const largest = measureLargest(excess)

  if (largest === 0) return excess

  // Single precision drops the rounding errors that would break ties differently at another scale.
  const toUnits = (value: number): number => Math.fround(value / largest)
  const medianStep = median(pairs(tracked, (before, after) => Math.abs(after - before))) ?? 0
  const floor = toUnits(Math.max(SMALLEST_MOVEMENT * largest, NOISE_IN_STEPS * medianStep))

  return excess.map(toUnits).map(size => (size < floor ? 0 : size))
}
