import {mean, range} from 'd3-array'

import {type Audio, rms, toSamples} from '../signal/audio'
import {toGain} from '../signal/decibels'
import {bandpass, type Filter, highpass, lowpass} from '../signal/filters'

// The standard lists its two filters for 48 kHz only. These are their analogue prototypes.
const SHELF = {hz: 1681.97, q: 0.70718, gain: toGain(3.99984)}
const LOW_CUT = {hz: 38.135, q: 0.50033, gain: 1.005}

const BLOCK_SEC = 0.4
const HOP_SEC = 0.1
const OFFSET_LU = -0.691
const ABSOLUTE_GATE_LUFS = -70
const RELATIVE_GATE_LU = -10

const kWeighting = (): Filter => {
  // A shelf is the weighted sum of the three filters that share its poles.
  const [low, middle, high] = [lowpass, bandpass, highpass].map(create => create(SHELF.hz, SHELF.q))
  const lowCut = highpass(LOW_CUT.hz, LOW_CUT.q)

  return input => LOW_CUT.gain * lowCut(low(input) + Math.sqrt(SHELF.gain) * middle(input) + SHELF.gain * high(input))
}

const toLufs = (power = 0): number => OFFSET_LU + 10 * Math.log10(power)

/** Integrated loudness of one channel, by ITU-R BS.1770. */
export const loudnessLufs = (audio: Audio): number => {
  const weighted = audio.map(kWeighting())
  const blockSize = toSamples(BLOCK_SEC)

  const powers = range(0, audio.length - blockSize + 1, toSamples(HOP_SEC))
    .map(start => rms(weighted.subarray(start, start + blockSize)) ** 2)
    .filter(power => toLufs(power) > ABSOLUTE_GATE_LUFS)

  const gateLufs = toLufs(mean(powers)) + RELATIVE_GATE_LU

  return toLufs(mean(powers.filter(power => toLufs(power) > gateLufs)))
}
