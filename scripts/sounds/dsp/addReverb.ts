import {type Audio, toSamples} from './audio'
import {getDecayGain} from './curves'
import {cascadeFilters, createLowpass, type Filter, filterLoop} from './filters'
import {mixLayers} from './mixing'

export interface Reverb {
  /** RT60: the time for the tail to fall by 60 dB. */
  decaySec: number
  /** RMS level of the wet signal relative to the dry signal. */
  wetDb: number
}

// Prime lengths keep the filters' resonances from coinciding.
const COMB_DELAY_SAMPLES = [557, 613, 677, 743, 809, 877, 953, 1021, 1103, 1187, 1277, 1361]
const ALLPASS_DELAY_SAMPLES = [307, 239, 181, 127]
const ALLPASS_GAIN = 0.55
const DAMPING_CUTOFF_HZ = 5500
const DAMPING_Q = 0.5

const createComb = (delaySamples: number, decaySec: number): Filter => {
  const delayLine = new Float64Array(delaySamples)
  const feedback = getDecayGain(delaySamples / toSamples(decaySec))
  const applyDamping = createLowpass(DAMPING_CUTOFF_HZ, DAMPING_Q)

  let index = 0

  return input => {
    const output = applyDamping(delayLine[index])

    delayLine[index] = input + output * feedback
    index = (index + 1) % delaySamples

    return output
  }
}

const createAllpass = (delaySamples: number): Filter => {
  const delayLine = new Float64Array(delaySamples)

  let index = 0

  return input => {
    const output = delayLine[index] - ALLPASS_GAIN * input

    delayLine[index] = input + ALLPASS_GAIN * output
    index = (index + 1) % delaySamples

    return output
  }
}

/** Schroeder reverberator: parallel feedback comb filters, then all-pass filters in series. */
export const addReverb = (loop: Audio, {decaySec, wetDb}: Reverb): Audio => {
  const combs = COMB_DELAY_SAMPLES.map(delaySamples => createComb(delaySamples, decaySec))
  const sumCombs: Filter = input => combs.reduce((total, filter) => total + filter(input), 0)
  const wet = filterLoop(loop, cascadeFilters(sumCombs, ...ALLPASS_DELAY_SAMPLES.map(createAllpass)))

  return mixLayers([loop, 0], [wet, wetDb])
}
