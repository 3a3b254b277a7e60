import type {Reverb} from '../dsp/addReverb'
import type {Instrument} from '../instruments/Instrument'

export interface Part {
  instrument: Instrument
  levelDb: number
  /** In the notation of `parseBar`. A part with fewer bars than the longest part repeats them. */
  bars: string[]
}

export interface Tune {
  beatsPerMinute: number
  beatsPerBar: number
  stepsPerBeat: number
  /** Delay of each odd-indexed step, as a fraction of a step. */
  swing?: number
  /** Maximum random delay of a note's onset. Defaults to `DEFAULT_JITTER_SEC`. */
  jitterSec?: number
  reverb: Reverb
  parts: Part[]
}
