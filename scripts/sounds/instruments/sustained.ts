import {range} from 'd3-array'

import {createSustainedInstrument} from './createSustainedInstrument'
import type {Instrument} from './Instrument'
import {applyGain} from '../dsp/audio'
import {sumSignals} from '../dsp/mixing'

const CHORUS_DETUNE_RATIO = 1.006
const BUZZER_DETUNE_RATIO = 520 / 523.25

const sawtooth = createSustainedInstrument({
  harmonicGains: range(1, 13).map(harmonic => harmonic ** -1.2),
  attackSec: 0.008,
  releaseSec: 0.06,
  vibratoDepth: 0.004
})

const square = createSustainedInstrument({
  harmonicGains: range(1, 16).map(harmonic => (harmonic % 2) / harmonic),
  attackSec: 0.006,
  releaseSec: 0.015
})

export const flute = createSustainedInstrument({
  harmonicGains: [1, 0.32, 0.14, 0.04, 0.02],
  attackSec: 0.05,
  releaseSec: 0.06,
  onsetBend: 0.008,
  vibratoDepth: 0.006,
  noiseGain: 0.07,
  decayDbPerSec: 5
})

export const bugle = createSustainedInstrument({
  harmonicGains: [0.75, 1, 0.8, 0.52, 0.33, 0.2, 0.11, 0.06, 0.03, 0.015],
  attackSec: 0.022,
  releaseSec: 0.06,
  onsetBend: 0.035,
  vibratoDepth: 0.003,
  noiseGain: 0.05,
  decayDbPerSec: 4
})

export const synthLead: Instrument = {
  renderNote: (hz, durationSec, random) =>
    sumSignals(
      sawtooth.renderNote(hz, durationSec, random),
      applyGain(sawtooth.renderNote(hz * CHORUS_DETUNE_RATIO, durationSec, random), 0.5)
    )
}

/** A square wave, detuned so that C5 is 520 Hz. */
export const buzzer: Instrument = {
  renderNote: (hz, durationSec, random) => square.renderNote(hz * BUZZER_DETUNE_RATIO, durationSec, random)
}
