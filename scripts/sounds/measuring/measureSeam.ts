import {range} from 'd3-array'

import {type Audio, rms, toSamples} from '../signal/audio'
import {toDecibels} from '../signal/decibels'

export interface Seam {
  /** The wave's bend where the end meets the start, against the sharpest bend nearby. A click is over 1. */
  seamBend: number
  /** The level just after the seam against that just before it. */
  seamStepDb: number
}

const NEARBY_SEC = 0.02
const LEVEL_SEC = 0.2

export const measureSeam = (loop: Audio): Seam => {
  const sampleAt = (index: number): number => loop[(index + loop.length) % loop.length]

  const sharpestBend = (indices: number[]): number =>
    Math.max(...indices.map(index => Math.abs(sampleAt(index - 1) - 2 * sampleAt(index) + sampleAt(index + 1))))

  const nearby = range(1, toSamples(NEARBY_SEC)).flatMap(distance => [distance, -1 - distance])
  const levelSize = toSamples(LEVEL_SEC)

  return {
    seamBend: sharpestBend([-1, 0]) / sharpestBend(nearby),
    seamStepDb: toDecibels(rms(loop.subarray(0, levelSize)) / rms(loop.subarray(-levelSize)))
  }
}
