import {SECOND_MS} from '@constants/time'

import {type Audio, toSeconds} from '../dsp/audio'
import {toGain} from '../dsp/decibels'

const ONSET_THRESHOLD = toGain(-40)

/** Time in ms before the first sample above `ONSET_THRESHOLD`, or the whole duration if there is none. */
export const measureLeadIn = (audio: Audio): number => {
  const onsetIndex = audio.findIndex(sample => Math.abs(sample) > ONSET_THRESHOLD)

  return toSeconds(onsetIndex === -1 ? audio.length : onsetIndex) * SECOND_MS
}
