import {range} from 'd3-array'

import {type Audio, toSamples, wrapIndex} from '../dsp/audio'
import {easeCosine} from '../dsp/curves'

const WINDOW_RADIUS = toSamples(0.015)

const HANN_WINDOW = range(-WINDOW_RADIUS, WINDOW_RADIUS + 1).map(offset => ({
  offset,
  weight: easeCosine(1 - Math.abs(offset) / WINDOW_RADIUS)
}))

/** Look-ahead limiter: reduces the gain over a Hann window around each sample whose magnitude exceeds `ceiling`. */
export const limitPeaks = (loop: Audio, ceiling: number): Audio => {
  const gainReductions = new Float64Array(loop.length)

  loop.forEach((sample, peakIndex) => {
    if (Math.abs(sample) <= ceiling) return

    for (const {offset, weight} of HANN_WINDOW) {
      const index = wrapIndex(loop, peakIndex + offset)

      gainReductions[index] = Math.max(gainReductions[index], weight * (1 - ceiling / Math.abs(sample)))
    }
  })

  return loop.map((sample, index) => sample * (1 - gainReductions[index]))
}
