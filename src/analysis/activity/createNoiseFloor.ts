import {deviation, median, quantile, range} from 'd3-array'

import {clamp} from '@utility/clamp'

import {NOISE_FLOOR_G} from './sensing'

const BLOCK_SAMPLES = 15
const REMEMBERED_EPOCHS = 40
const QUIET_QUANTILE = 0.25
// A night has some 300,000 samples, and noise alone should lift none of them over the floor.
const FLOOR_IN_DEVIATIONS = 6
// More than this is no sensor's noise but a hand, which is all there is to learn from as the night begins.
const HIGHEST_FLOOR_G = 0.08

/** Taken over short blocks, so that a movement or a turn of the phone spoils only a few of them. */
const measureNoise = (magnitudes: Float64Array): number | undefined =>
  median(range(0, magnitudes.length, BLOCK_SAMPLES), from => deviation(magnitudes.subarray(from, from + BLOCK_SAMPLES)))

/** Learns the sensor's noise from its quieter recent epochs. Takes each epoch in turn, and gives its floor in g. */
export const createNoiseFloor = (): ((magnitudes: Float64Array) => number) => {
  const recentNoise: (number | undefined)[] = []

  return magnitudes => {
    recentNoise.push(measureNoise(magnitudes))

    if (recentNoise.length > REMEMBERED_EPOCHS) recentNoise.shift()

    return clamp(FLOOR_IN_DEVIATIONS * (quantile(recentNoise, QUIET_QUANTILE) ?? 0), NOISE_FLOOR_G, HIGHEST_FLOOR_G)
  }
}
