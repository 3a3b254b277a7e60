import {range} from 'd3-array'

import {type Audio, toSamples} from '../signal/audio'
import {ease} from '../signal/curves'

const DIP_REACH = toSamples(0.015)
const DIP = range(-DIP_REACH, DIP_REACH + 1).map(offset => ({offset, depth: ease(1 - Math.abs(offset) / DIP_REACH)}))

/** Dips a loop's level smoothly around each sample over the ceiling, which keeps the wave's shape. */
export const limitPeaks = (loop: Audio, ceiling: number): Audio => {
  const cuts = new Float64Array(loop.length)

  loop.forEach((sample, index) => {
    if (Math.abs(sample) <= ceiling) return

    for (const {offset, depth} of DIP) {
      const position = (index + offset + loop.length) % loop.length

      cuts[position] = Math.max(cuts[position], depth * (1 - ceiling / Math.abs(sample)))
    }
  })

  return loop.map((sample, index) => sample * (1 - cuts[index]))
}
