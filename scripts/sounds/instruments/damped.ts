import type {Instrument} from './Instrument'
import {shape, toSamples} from '../signal/audio'
import {ease} from '../signal/curves'

/** Stops each note once it is let go, as a piano's dampers do. */
export const damped =
  (instrument: Instrument, releaseSec: number): Instrument =>
  (hz, heldSec, random) =>
    shape(
      instrument(hz, heldSec, random).subarray(0, toSamples(heldSec + releaseSec)),
      time => (1 - ease((time - heldSec) / releaseSec)) ** 2
    )
