import {SECOND_MS} from '@constants/time'
import type {FrameSample} from '@data/models/Pulse'
import {clamp} from '@utility/clamp'

import {createBandPass} from './filters'
import {BAND_HIGH_HZ, SAMPLE_HZ} from './pulseBand'
import {createBiquad} from '../signal/createBiquad'

export interface LiveSignal {
  /** The levelled waveform, -1 to 1, with beats pointing up. */
  wave: number
  /** The recent mean size of the signal in the pulse band, as a share of the frame's red. */
  swing: number
  /** The same in quiet moments: it follows a fall quickly and a rise slowly. */
  calmSwing: number
}

const STEP_MS = SECOND_MS / SAMPLE_HZ
// Bounds the work for the frame that ends a stall.
const MAX_STEPS = 6
const CLIPPED_RED = 254

// Shares per step.
const BASELINE_PULL = 0.1
const LEVEL_PULL = 0.03
const SWING_PULL = 0.07
const CALM_RISE_PULL = 0.005

// A larger jump in one step is the camera changing its exposure, not the finger moving.
const MAX_JUMP_SHARE = 0.03
const START_CALM_SWING = 0.01
const START_LEVEL = 0.4
// Keeps sensor noise from being blown up to look like a pulse.
const MIN_LEVEL = 0.06
const MAX_RISE_LEVELS = 3
const FULL_SCALE_LEVELS = 2.4

/** Follows a covered lens from its first frame, using only the past. */
export const createLiveWave = (first: FrameSample): ((frame: FrameSample) => LiveSignal) => {
  const smooth = createBiquad('lowpass', BAND_HIGH_HZ, SAMPLE_HZ)
  const bandPass = createBandPass()

  let previous = first
  let darkness = 0
  let swing = 0
  let calmSwing = START_CALM_SWING
  let drift = 0
  let aboveBaseline = 0
  let height = 0
  let level = START_LEVEL

  const stepSwing = (riseShare: number): void => {
    darkness += clamp(riseShare, -MAX_JUMP_SHARE, MAX_JUMP_SHARE)
    swing += SWING_PULL * (Math.abs(bandPass(darkness)) - swing)
    calmSwing += (swing < calmSwing ? LEVEL_PULL : CALM_RISE_PULL) * (swing - calmSwing)
  }

  const stepWave = (rise: number): void => {
    const cappedRise = clamp(rise, -MAX_RISE_LEVELS * level, MAX_RISE_LEVELS * level)

    drift += LEVEL_PULL * (cappedRise - drift)
    aboveBaseline += cappedRise - drift - BASELINE_PULL * aboveBaseline
    height = smooth(aboveBaseline)
    level = Math.max(MIN_LEVEL, level + LEVEL_PULL * (Math.abs(height) - level))
  }

  return (frame: FrameSample): LiveSignal => {
    const steps = Math.round((frame.timeMs - previous.timeMs) / STEP_MS)
    const channel = frame.red >= CLIPPED_RED ? 'green' : 'red'

    for (let done = 0; done < Math.min(steps, MAX_STEPS); done++) {
      const rise = (previous[channel] - frame[channel]) / steps

      stepWave(rise)
      stepSwing(rise / frame.red)
    }

    if (steps > 0) previous = frame

    return {wave: Math.tanh(height / (FULL_SCALE_LEVELS * level)), swing, calmSwing}
  }
}
