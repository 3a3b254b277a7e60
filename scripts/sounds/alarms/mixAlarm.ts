import {addReverb, type Reverb} from '../dsp/addReverb'
import {applyEnvelope, type Audio, createSilence, toSamples} from '../dsp/audio'
import {easeCosine} from '../dsp/curves'
import {createHighpass} from '../dsp/filters'
import {addToLoop} from '../dsp/mixing'

export interface Clip {
  audio: Audio
  startSec: number
  gain: number
}

interface MixOptions {
  durationSec: number
  fadeOutSec: number
  reverb: Reverb
}

// Keeps note decays and the reverb tail from wrapping to the start of the buffer.
const TAIL_PADDING_SEC = 14

// A phone speaker does not reproduce lower frequencies, so they would only consume headroom.
const HIGHPASS_CUTOFF_HZ = 280

/** The result starts and ends at zero amplitude, so it has no click when looped or when played once. */
export const mixAlarm = (clips: Clip[], {durationSec, fadeOutSec, reverb}: MixOptions): Audio => {
  const track = createSilence(durationSec + TAIL_PADDING_SEC)

  clips.forEach(({audio, startSec, gain}) => addToLoop(track, audio, startSec, gain))

  const mix = addReverb(track, reverb).subarray(0, toSamples(durationSec)).map(createHighpass(HIGHPASS_CUTOFF_HZ))

  return applyEnvelope(mix, time => easeCosine((durationSec - time) / fadeOutSec))
}
