import {mean, range} from 'd3-array'

import {type Audio, measureRms, toSamples} from '../dsp/audio'
import {toGain} from '../dsp/decibels'
import {createBandpass, createHighpass, createLowpass, type Filter} from '../dsp/filters'

// BS.1770 lists the K-weighting coefficients for 48 kHz only. These are the analogue prototypes of its two stages.
const SHELF = {hz: 1681.97, q: 0.70718, gain: toGain(3.99984)}
const LOW_CUT = {hz: 38.135, q: 0.50033, gain: 1.005}

const BLOCK_SEC = 0.4
const HOP_SEC = 0.1
const OFFSET_LU = -0.691
const ABSOLUTE_GATE_LUFS = -70
const RELATIVE_GATE_LU = -10

/** A high shelf is a weighted sum of the low-pass, band-pass and high-pass filters with the same poles. */
const createHighShelf = ({hz, q, gain}: typeof SHELF): Filter => {
  const applyLowpass = createLowpass(hz, q)
  const applyBandpass = createBandpass(hz, q)
  const applyHighpass = createHighpass(hz, q)

  return input => applyLowpass(input) + Math.sqrt(gain) * applyBandpass(input) + gain * applyHighpass(input)
}

const applyKWeighting = (audio: Audio): Audio => {
  const applyShelf = createHighShelf(SHELF)
  const applyLowCut = createHighpass(LOW_CUT.hz, LOW_CUT.q)

  return audio.map(sample => LOW_CUT.gain * applyLowCut(applyShelf(sample)))
}

const toLufs = (power = 0): number => OFFSET_LU + 10 * Math.log10(power)

/** Integrated loudness of one channel in LUFS, per ITU-R BS.1770. */
export const measureLoudness = (audio: Audio): number => {
  const weighted = applyKWeighting(audio)
  const blockSize = toSamples(BLOCK_SEC)

  const blockPowers = range(0, audio.length - blockSize + 1, toSamples(HOP_SEC))
    .map(startIndex => measureRms(weighted.subarray(startIndex, startIndex + blockSize)) ** 2)
    .filter(power => toLufs(power) > ABSOLUTE_GATE_LUFS)

  const gateLufs = toLufs(mean(blockPowers)) + RELATIVE_GATE_LU

  return toLufs(mean(blockPowers.filter(power => toLufs(power) > gateLufs)))
}
