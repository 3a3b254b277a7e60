import {max, range} from 'd3-array'

import {createBiquad} from '../createBiquad'

const RATE_HZ = 8000
const CORNER_HZ = 100

const gainAt = (kind, hz) => {
  const tone = range(2 * RATE_HZ).map(at => Math.sin((2 * Math.PI * hz * at) / RATE_HZ))

  return max(tone.map(createBiquad(kind, CORNER_HZ, RATE_HZ)).slice(RATE_HZ))
}

test.each([
  ['lowpass', 2, 1],
  ['lowpass', CORNER_HZ, Math.SQRT1_2],
  ['lowpass', 3100, 0],
  ['highpass', 2, 0],
  ['highpass', CORNER_HZ, Math.SQRT1_2],
  ['highpass', 3100, 1],
  ['bandpass', 2, 0],
  ['bandpass', CORNER_HZ, 1],
  ['bandpass', 3100, 0]
])('a %s filter scales %d Hz by %d', (kind, hz, gain) => {
  expect(gainAt(kind, hz)).toBeCloseTo(gain, 1)
})
