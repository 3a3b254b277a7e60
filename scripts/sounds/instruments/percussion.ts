import {createModalInstrument} from './createModalInstrument'
import type {Instrument} from './Instrument'
import {renderNoiseBurst} from '../dsp/noise'

export const woodblock = createModalInstrument({
  ratios: [1, 1.58, 2.7],
  gains: [1, 0.5, 0.25],
  decaysSec: [0.14, 0.08, 0.04],
  attackSec: 0.0006,
  transientGain: 0.5
})

/** A noise burst in the octave above `hz`. */
export const shaker: Instrument = {
  renderNote: (hz, _durationSec, random) => renderNoiseBurst([hz, 2 * hz], 0.012, 0.17, random)
}
