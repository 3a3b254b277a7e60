import {addRoom, type Room} from '../signal/addRoom'
import {type Audio, shape, silence, toSamples} from '../signal/audio'
import {ease} from '../signal/curves'
import {highpass} from '../signal/filters'
import {mixInto} from '../signal/mixing'

export interface Cue {
  sound: Audio
  atSec: number
  gain: number
}

interface Take {
  seconds: number
  fadeSec: number
  room: Room
}

// Space for the last notes and their echoes to die, so that none comes round to the start.
const RING_OUT_SEC = 14

// A phone's speaker cannot play what is lower, so it would only use up headroom.
const LOW_CUT_HZ = 280

/** An alarm starts from silence and dies back to it, so it is clean both when looped and when played once. */
export const recordTake = (cues: Cue[], {seconds, fadeSec, room}: Take): Audio => {
  const track = silence(seconds + RING_OUT_SEC)

  cues.forEach(({sound, atSec, gain}) => mixInto(track, sound, atSec, gain))

  const take = addRoom(track, room).subarray(0, toSamples(seconds)).map(highpass(LOW_CUT_HZ))

  return shape(take, time => ease((seconds - time) / fadeSec))
}
