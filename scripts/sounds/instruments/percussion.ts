import type {Instrument} from './Instrument'
import {struck} from './struck'
import {noiseBurst} from '../signal/noise'

export const woodblock = struck({
  ratios: [1, 1.58, 2.7],
  levels: [1, 0.5, 0.25],
  decaysSec: [0.14, 0.08, 0.04],
  attackSec: 0.0006,
  knock: 0.5
})

/** Hisses in the octave above its note. */
export const shaker: Instrument = (hz, _heldSec, random) => noiseBurst([hz, 2 * hz], 0.012, 0.17, random)
