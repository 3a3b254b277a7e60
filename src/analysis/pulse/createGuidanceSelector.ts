import {clamp} from '@utility/clamp'

import type {WaveformSample} from './createWaveformFilter'

export type ContactGuidance = 'pressLighter' | 'holdStill' | 'good'

type GuidanceSelector = (sample: WaveformSample, timeMs: number) => ContactGuidance

// Excess pressure occludes the capillaries, and the amplitude drops below this.
const MIN_PULSE_AMPLITUDE = 0.0003
// The motion threshold is MOTION_FACTOR times the baseline amplitude, clamped to this range.
const MIN_MOTION_THRESHOLD = 0.004
const MAX_MOTION_THRESHOLD = 0.019
const MOTION_FACTOR = 3

const HYSTERESIS_FACTOR = 1.25
const DEBOUNCE_MS = 600
const MIN_DISPLAY_MS = 1500

const classifyAmplitude = (
  {amplitude, baselineAmplitude}: WaveformSample,
  current: ContactGuidance
): ContactGuidance => {
  const motionThreshold = clamp(MOTION_FACTOR * baselineAmplitude, MIN_MOTION_THRESHOLD, MAX_MOTION_THRESHOLD)

  if (amplitude > motionThreshold / (current === 'holdStill' ? HYSTERESIS_FACTOR : 1)) return 'holdStill'
  if (amplitude < MIN_PULSE_AMPLITUDE * (current === 'pressLighter' ? HYSTERESIS_FACTOR : 1)) return 'pressLighter'

  return 'good'
}

/** Maps the amplitude to guidance. Each change is debounced and then held for at least MIN_DISPLAY_MS. */
export const createGuidanceSelector = (startMs: number): GuidanceSelector => {
  let current: ContactGuidance = 'good'
  let changedAtMs = startMs
  let confirmedAtMs = startMs

  return (sample: WaveformSample, timeMs: number): ContactGuidance => {
    const candidate = classifyAmplitude(sample, current)

    if (candidate !== current && timeMs - confirmedAtMs >= DEBOUNCE_MS && timeMs - changedAtMs >= MIN_DISPLAY_MS) {
      current = candidate
      changedAtMs = timeMs
    }

    if (candidate === current) confirmedAtMs = timeMs

    return current
  }
}
