import {measureLeadIn} from './measureLeadIn'
import {measureLoudness} from './measureLoudness'
import {measureSeam, type SeamMetrics} from './measureSeam'
import {measureTruePeak} from './measureTruePeak'
import {type Audio, measureRms, toSeconds} from '../dsp/audio'
import {cascadeFilters, createHighpass} from '../dsp/filters'

interface SoundMetrics extends SeamMetrics {
  durationSec: number
  lufs: number
  truePeakDb: number
  leadInMs: number
  /** Fraction of the energy above `SPEAKER_CUTOFF_HZ`, the assumed lower limit of a phone speaker. */
  speakerFraction: number
}

const SPEAKER_CUTOFF_HZ = 400

// Q of each second-order section of an eighth-order Butterworth filter.
const BUTTERWORTH_Q_VALUES = [0.5098, 0.6013, 0.9, 2.5629]

export const measureSound = (audio: Audio): SoundMetrics => {
  const speakerBand = audio.map(cascadeFilters(...BUTTERWORTH_Q_VALUES.map(q => createHighpass(SPEAKER_CUTOFF_HZ, q))))

  return {
    durationSec: toSeconds(audio.length),
    lufs: measureLoudness(audio),
    truePeakDb: measureTruePeak(audio),
    leadInMs: measureLeadIn(audio),
    speakerFraction: (measureRms(speakerBand) / measureRms(audio)) ** 2,
    ...measureSeam(audio)
  }
}
