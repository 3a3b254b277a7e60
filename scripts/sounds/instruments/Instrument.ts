import type {Audio} from '../dsp/audio'
import type {Random} from '../dsp/createRandom'

export interface Instrument {
  /** The result includes the note's decay, so it can be longer than `durationSec`. */
  renderNote: (hz: number, durationSec: number, random: Random) => Audio
}
