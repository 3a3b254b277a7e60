import type {Audio} from '../signal/audio'
import type {Random} from '../signal/createRandom'

/** Plays one note. It may ring on for longer than it is held. */
export type Instrument = (hz: number, heldSec: number, random: Random) => Audio
