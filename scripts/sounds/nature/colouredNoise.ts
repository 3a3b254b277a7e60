import type {Audio} from '../signal/audio'
import type {Random} from '../signal/createRandom'
import {type Filter, filterLoop, highpass} from '../signal/filters'
import {noise} from '../signal/noise'

const RUMBLE_CUT_HZ = 40

// Flat below about 120 Hz. A deeper slope would leave a phone's speaker almost nothing to play.
const BROWN_RETENTION = 0.97

const leakySum = (retention: number): Filter => {
  let total = 0

  return input => (total = retention * total + input)
}

/** Paul Kellet's three-pole approximation of a fall of 3 dB an octave. */
const pinkSlope = (): Filter => {
  const [slow, middle, fast] = [0.99765, 0.963, 0.57].map(leakySum)

  return input => 0.099046 * slow(input) + 0.2965164 * middle(input) + 1.0526913 * fast(input) + 0.1848 * input
}

export const whiteNoise = (seconds: number, random: Random): Audio =>
  filterLoop(noise(seconds, random), highpass(RUMBLE_CUT_HZ))

export const pinkNoise = (seconds: number, random: Random): Audio =>
  filterLoop(whiteNoise(seconds, random), pinkSlope())

export const brownNoise = (seconds: number, random: Random): Audio =>
  filterLoop(whiteNoise(seconds, random), leakySum(BROWN_RETENTION))
