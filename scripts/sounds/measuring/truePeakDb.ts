import {range, sum} from 'd3-array'

import type {Audio} from '../signal/audio'
import {toDecibels} from '../signal/decibels'

// BS.1770 reads peaks at 192 kHz.
const OVERSAMPLING = 8
const REACH = 16
const TAPS = range(-REACH, REACH + 1)

// The wave is rebuilt only around samples of at least this share of the largest.
const CANDIDATE_SHARE = 0.5

const sinc = (x: number): number => (x === 0 ? 1 : Math.sin(Math.PI * x) / (Math.PI * x))

const lanczos = (x: number): number => (Math.abs(x) < REACH ? sinc(x) * sinc(x / REACH) : 0)

const KERNELS = range(-0.5, 0.5, 1 / OVERSAMPLING).map(offset => TAPS.map(tap => lanczos(tap - offset)))

/** The highest point of a loop's wave, between its samples too, in dBTP. */
export const truePeakDb = (loop: Audio): number => {
  const samplePeak = loop.reduce((largest, sample) => Math.max(largest, Math.abs(sample)), 0)

  const heightsNear = (index: number): number[] => {
    const nearby = TAPS.map(tap => loop[(index + tap + loop.length) % loop.length])

    return KERNELS.map(kernel => Math.abs(sum(kernel, (weight, position) => weight * nearby[position])))
  }

  return toDecibels(
    loop.reduce(
      (peak, sample, index) =>
        Math.abs(sample) > CANDIDATE_SHARE * samplePeak ? Math.max(peak, ...heightsNear(index)) : peak,
      samplePeak
    )
  )
}
