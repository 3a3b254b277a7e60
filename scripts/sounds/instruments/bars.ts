import {addDamper} from './addDamper'
import {createModalInstrument} from './createModalInstrument'
import type {Instrument} from './Instrument'
import {applyEnvelope, TWO_PI} from '../dsp/audio'

const TREMOLO_HZ = 4.6
const TREMOLO_DEPTH = 0.25

export const softMarimba = createModalInstrument({
  ratios: [1, 4, 10],
  gains: [1, 0.24, 0.05],
  decaysSec: [2, 0.55, 0.15],
  attackSec: 0.004,
  transientGain: 0.08
})

export const hardMarimba = createModalInstrument({
  ratios: [1, 4, 10],
  gains: [1, 0.55, 0.2],
  decaysSec: [1.2, 0.4, 0.12],
  attackSec: 0.0015,
  transientGain: 0.2
})

const vibraphoneBar = addDamper(
  createModalInstrument({
    ratios: [1, 4, 10],
    gains: [1, 0.25, 0.05],
    decaysSec: [6, 1.5, 0.35],
    attackSec: 0.003,
    transientGain: 0.04
  }),
  0.6
)

export const vibraphone: Instrument = {
  renderNote: (hz, durationSec, random) =>
    applyEnvelope(
      vibraphoneBar.renderNote(hz, durationSec, random),
      time => 1 + TREMOLO_DEPTH * Math.cos(TWO_PI * TREMOLO_HZ * time)
    )
}

// A tine is a cantilever, so its first overtone ratio is about 6.27. The resonator box adds harmonics 2 and 3.
export const musicBox = createModalInstrument({
  ratios: [1, 2, 3, 6.27],
  gains: [1, 0.14, 0.05, 0.3],
  decaysSec: [3, 1.4, 0.7, 0.5],
  attackSec: 0.001,
  transientGain: 0.08
})

export const kalimba = createModalInstrument({
  ratios: [1, 2, 5.9, 14.2],
  gains: [1, 0.09, 0.35, 0.08],
  decaysSec: [1.9, 0.7, 0.2, 0.06],
  attackSec: 0.002,
  transientGain: 0.18
})
