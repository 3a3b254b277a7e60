import {range} from 'd3-array'

import {createModalInstrument} from './createModalInstrument'
import type {Instrument} from './Instrument'

interface StringParameters {
  /** Pluck or hammer position, as a fraction of the length. Harmonics with a node there have zero gain. */
  excitationPoint: number
  /** Harmonic n is attenuated by n to this power. */
  rolloff: number
  /** Coefficient B of a stiff string, which raises the frequencies of the overtones. */
  inharmonicity: number
  decaySec: number
  /** Relative gain of the aftersound: a detuned copy of each partial with a longer decay. */
  aftersoundGain: number
  transientGain: number
}

const HARMONIC_NUMBERS = range(1, 17)
const AFTERSOUND_DETUNE_RATIO = 1.0004
const AFTERSOUND_DECAY_RATIO = 3

export const createStringInstrument = (parameters: StringParameters): Instrument => {
  const {excitationPoint, rolloff, inharmonicity, decaySec, aftersoundGain, transientGain} = parameters

  const getAmplitude = (harmonic: number): number =>
    Math.sin(Math.PI * harmonic * excitationPoint) / harmonic ** rolloff

  const ratios = HARMONIC_NUMBERS.map(harmonic => harmonic * Math.sqrt(1 + inharmonicity * (harmonic ** 2 - 1)))
  const gains = HARMONIC_NUMBERS.map(harmonic => getAmplitude(harmonic) / getAmplitude(1))
  const decaysSec = HARMONIC_NUMBERS.map(harmonic => decaySec / harmonic ** 0.75)

  return createModalInstrument({
    ratios: ratios.flatMap(ratio => [ratio, ratio * AFTERSOUND_DETUNE_RATIO]),
    gains: gains.flatMap(gain => [gain, gain * aftersoundGain]),
    decaysSec: decaysSec.flatMap(decay => [decay, decay * AFTERSOUND_DECAY_RATIO]),
    attackSec: 0.003,
    transientGain
  })
}
