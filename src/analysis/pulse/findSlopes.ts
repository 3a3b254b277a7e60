import {max, median, range} from 'd3-array'

import {clamp} from '@utility/clamp'

import {SAMPLE_HZ} from './pulseBand'

// Long enough to hold a beat at the slowest rate.
const WINDOW = 2 * SAMPLE_HZ
const STEP_FACTOR = 2.5

/** The change per sample, capped at a typical upstroke. A far larger jump is an exposure step and is left out. */
export const findSlopes = (values: number[]): number[] => {
  const slopes = values.map((value, at) => value - values[Math.max(0, at - 1)])
  const steepest = range(0, slopes.length, WINDOW).map(from => max(slopes.slice(from, from + WINDOW), Math.abs))
  const upstroke = median(steepest) ?? 0

  return slopes.map(slope => (Math.abs(slope) > STEP_FACTOR * upstroke ? 0 : clamp(slope, -upstroke, upstroke)))
}
