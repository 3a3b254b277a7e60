import type {Instrument} from './Instrument'
import {applyGain} from '../dsp/audio'
import {sumSignals} from '../dsp/mixing'
import {type Band, renderNoiseBurst} from '../dsp/noise'
import {type Mode, renderModes} from '../dsp/renderModes'

/** `ratios`, `gains` and `decaysSec` are parallel arrays with one entry per partial. */
interface ModalParameters {
  ratios: number[]
  gains: number[]
  /** Decay times at C5. They scale with the inverse square root of the note's frequency. */
  decaysSec: number[]
  attackSec: number
  /** Gain of the noise burst that models the impact of the mallet or finger. */
  transientGain: number
}

const C5_HZ = 523.25
const TRANSIENT_BAND: Band = [500, 3000]
const TRANSIENT_DECAY_SEC = 0.03

export const createModalInstrument = ({
  ratios,
  gains,
  decaysSec,
  attackSec,
  transientGain
}: ModalParameters): Instrument => ({
  renderNote: (hz, _durationSec, random) => {
    // Overtone gains vary by up to 20% per note, to model variation in the strike position.
    const modes = ratios.map((ratio, index): Mode => ({
      ratio,
      gain: gains[index] * (ratio === 1 ? 1 : random(0.8, 1.2)),
      decaySec: decaysSec[index] * Math.sqrt(C5_HZ / hz)
    }))

    const transient = renderNoiseBurst(TRANSIENT_BAND, attackSec, TRANSIENT_DECAY_SEC, random)

    return sumSignals(renderModes(hz, modes, attackSec), applyGain(transient, transientGain))
  }
})
