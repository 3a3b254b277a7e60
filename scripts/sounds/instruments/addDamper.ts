import type {Instrument} from './Instrument'
import {applyEnvelope, toSamples} from '../dsp/audio'
import {easeCosine} from '../dsp/curves'

/** Fades each note out over `releaseSec`, starting at the end of its duration. */
export const addDamper = (instrument: Instrument, releaseSec: number): Instrument => ({
  renderNote: (hz, durationSec, random) =>
    applyEnvelope(
      instrument.renderNote(hz, durationSec, random).subarray(0, toSamples(durationSec + releaseSec)),
      time => (1 - easeCosine((time - durationSec) / releaseSec)) ** 2
    )
})
