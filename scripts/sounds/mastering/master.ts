import {range} from 'd3-array'

import {limitPeaks} from './limitPeaks'
import {loudnessLufs} from '../measuring/loudnessLufs'
import {amplify, type Audio} from '../signal/audio'
import {toGain} from '../signal/decibels'

export interface Target {
  lufs: number
  /** The largest sample. The true peak lies a little above it. */
  ceilingDb: number
}

// Limiting takes a little loudness away, which the next pass makes up.
const PASSES = 3

export const master = (audio: Audio, {lufs, ceilingDb}: Target): Audio =>
  range(PASSES).reduce(take => limitPeaks(amplify(take, toGain(lufs - loudnessLufs(take))), toGain(ceilingDb)), audio)
