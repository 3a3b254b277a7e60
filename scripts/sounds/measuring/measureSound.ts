import {SECOND_MS} from '@constants/time'

import {loudnessLufs} from './loudnessLufs'
import {measureSeam, type Seam} from './measureSeam'
import {truePeakDb} from './truePeakDb'
import {type Audio, rms, toSeconds} from '../signal/audio'
import {toGain} from '../signal/decibels'
import {chain, highpass} from '../signal/filters'

interface Measures extends Seam {
  seconds: number
  lufs: number
  truePeakDb: number
  leadInMs: number
  /** The share of the energy that is high enough for a phone's speaker. */
  speakerShare: number
}

const AUDIBLE_LEVEL = toGain(-40)
const SPEAKER_FLOOR_HZ = 400

// The sections of an eighth-order Butterworth filter.
const SPEAKER_QS = [0.5098, 0.6013, 0.9, 2.5629]

export const measureSound = (audio: Audio): Measures => {
  const throughSpeaker = audio.map(chain(...SPEAKER_QS.map(q => highpass(SPEAKER_FLOOR_HZ, q))))

  return {
    seconds: toSeconds(audio.length),
    lufs: loudnessLufs(audio),
    truePeakDb: truePeakDb(audio),
    leadInMs: toSeconds(audio.findIndex(sample => Math.abs(sample) > AUDIBLE_LEVEL)) * SECOND_MS,
    speakerShare: (rms(throughSpeaker) / rms(audio)) ** 2,
    ...measureSeam(audio)
  }
}
