import {SECOND_MS} from '@constants/time'
import type {FrameSample} from '@data/models/Pulse'

import {analysePulse, type PulseResult} from './analysePulse'
import {type ContactGuidance, createGuidanceSelector} from './createGuidanceSelector'
import {createWaveformFilter} from './createWaveformFilter'
import {hasFinger} from './hasFinger'

export const PULSE_CHECK_MS = 20 * SECOND_MS

export interface PulseProgress {
  phase: 'waiting' | 'settling' | 'measuring' | 'done'
  guidance: 'coverLens' | ContactGuidance
  /** True once a measurement in progress has been aborted. */
  hasRestarted: boolean
  elapsedMs: number
  /** The live waveform, -1 to 1, positive during a beat. */
  wave: number
  result: PulseResult | null
}

interface PulseMeter {
  add: (frame: FrameSample) => PulseProgress
}

type AttemptProgress = Omit<PulseProgress, 'hasRestarted'>

interface Attempt {
  addFrame: (frame: FrameSample) => AttemptProgress
}

// Time for auto-exposure to converge after the finger covers the lens.
const SETTLE_MS = 1.5 * SECOND_MS
// Debounces finger detection, so that an outlier frame does not change the phase.
const DEBOUNCE_MS = 250

const WAITING_PROGRESS: AttemptProgress = {phase: 'waiting', guidance: 'coverLens', elapsedMs: 0, wave: 0, result: null}

/** Starts a measurement that lasts for one continuous finger contact. */
const startAttempt = (firstFrame: FrameSample): Attempt => {
  const filterFrame = createWaveformFilter(firstFrame)
  const selectGuidance = createGuidanceSelector(firstFrame.timeMs)
  const measuredFrames: FrameSample[] = []

  const addFrame = (frame: FrameSample): AttemptProgress => {
    const sample = filterFrame(frame)
    const {wave} = sample
    const guidance = selectGuidance(sample, frame.timeMs)
    const contactMs = frame.timeMs - firstFrame.timeMs

    if (contactMs < DEBOUNCE_MS) return WAITING_PROGRESS
    if (contactMs < SETTLE_MS) return {phase: 'settling', guidance, elapsedMs: 0, wave, result: null}

    measuredFrames.push(frame)

    const elapsedMs = frame.timeMs - measuredFrames[0].timeMs

    return elapsedMs < PULSE_CHECK_MS
      ? {phase: 'measuring', guidance, elapsedMs, wave, result: null}
      : {phase: 'done', guidance, elapsedMs: PULSE_CHECK_MS, wave, result: analysePulse(measuredFrames)}
  }

  return {addFrame}
}

/** Runs one pulse check, timed by `frame.timeMs`. In phase `done`, `add` ignores frames and repeats the result. */
export const createPulseMeter = (): PulseMeter => {
  let progress: PulseProgress = {...WAITING_PROGRESS, hasRestarted: false}
  let attempt: Attempt | null = null
  let contactLostAtMs: number | null = null
  let previousTimeMs = -Infinity

  const abortAttempt = (): void => {
    attempt = null
    progress = {...WAITING_PROGRESS, hasRestarted: progress.hasRestarted || progress.phase === 'measuring'}
  }

  const addFrame = (frame: FrameSample): PulseProgress => {
    if (progress.phase === 'done') return progress

    // A camera restart may reset the timestamps.
    if (frame.timeMs < previousTimeMs) abortAttempt()

    previousTimeMs = frame.timeMs

    if (hasFinger(frame)) {
      contactLostAtMs = null
      attempt ??= startAttempt(frame)
      progress = {...attempt.addFrame(frame), hasRestarted: progress.hasRestarted}
    } else {
      contactLostAtMs ??= frame.timeMs

      if (frame.timeMs - contactLostAtMs >= DEBOUNCE_MS) abortAttempt()
    }

    return progress
  }

  return {add: addFrame}
}
