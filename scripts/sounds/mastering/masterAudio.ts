import {limitPeaks} from './limitPeaks'
import {applyGain, type Audio} from '../dsp/audio'
import {toGain} from '../dsp/decibels'
import {measureLoudness} from '../measurement/measureLoudness'

export interface MasteringTarget {
  lufs: number
  /** Maximum sample peak in dBFS. The true peak can exceed it. */
  ceilingDb: number
}

// Limiting lowers the loudness, so normalisation and limiting are iterated.
const PASS_COUNT = 3

export const masterAudio = (audio: Audio, {lufs, ceilingDb}: MasteringTarget): Audio => {
  let mastered = audio

  for (let pass = 0; pass < PASS_COUNT; pass++) {
    const normalised = applyGain(mastered, toGain(lufs - measureLoudness(mastered)))

    mastered = limitPeaks(normalised, toGain(ceilingDb))
  }

  return mastered
}
