import type {Instrument} from './Instrument'
import {amplify} from '../signal/audio'
import {together} from '../signal/mixing'
import {type Band, noiseBurst} from '../signal/noise'
import {type Mode, ring} from '../signal/ring'

/** The three lists run in step, one entry a partial. Decays are those of C5: higher notes die sooner. */
interface Body {
  ratios: number[]
  levels: number[]
  decaysSec: number[]
  attackSec: number
  /** The level of the mallet's own thud. */
  knock: number
}

const C5_HZ = 523.25
const KNOCK_BAND: Band = [500, 3000]
const KNOCK_SEC = 0.03

export const struck =
  ({ratios, levels, decaysSec, attackSec, knock}: Body): Instrument =>
  (hz, _heldSec, random) => {
    // No two strokes land on the same spot, so the overtones differ a little each time.
    const modes = ratios.map((ratio, index): Mode => [
      ratio,
      levels[index] * (ratio === 1 ? 1 : random(0.8, 1.2)),
      decaysSec[index] * Math.sqrt(C5_HZ / hz)
    ])

    return together(ring(hz, modes, attackSec), amplify(noiseBurst(KNOCK_BAND, attackSec, KNOCK_SEC, random), knock))
  }
