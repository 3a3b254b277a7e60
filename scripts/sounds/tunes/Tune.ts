import type {Instrument} from '../instruments/Instrument'
import type {Room} from '../signal/addRoom'

export interface Part {
  instrument: Instrument
  levelDb: number
  /** In the notation of `parseBar`. A part with fewer bars than the longest repeats them. */
  bars: string[]
}

export interface Tune {
  beatsPerMinute: number
  beatsPerBar: number
  stepsPerBeat: number
  /** How late every second step falls, as a share of a step. */
  swing?: number
  /** The most that a note may lag by chance. By default, about as much as a good player's do. */
  looseSec?: number
  room: Room
  parts: Part[]
}
