import {SECOND_MS} from '@constants/time'
import type {FrameSample} from '@data/models/Pulse'

import {analysePulse, type PulseResult} from './analysePulse'
import {createLiveWave} from './createLiveWave'
import {createTouchAdvice, type TouchAdvice} from './createTouchAdvice'
import {showsFinger} from './showsFinger'

export const PULSE_CHECK_MS = 20 * SECOND_MS

export interface PulseProgress {
  phase: 'waiting' | 'settling' | 'measuring' | 'done'
  guidance: 'coverLens' | TouchAdvice
  /** True from the moment a running count is abandoned. */
  hasRestarted: boolean
  elapsedMs: number
  /** The live waveform, -1 to 1, with beats pointing up. */
  wave: number
  result: PulseResult | null
}

export interface PulseMeter {
  add: (frame: FrameSample) => PulseProgress
}

type TouchProgress = Omit<PulseProgress, 'hasRestarted'>
type Touch = (frame: FrameSample) => TouchProgress

// The camera's exposure needs a moment to follow the finger.
const SETTLE_MS = 1.5 * SECOND_MS
// A finger has come or gone only after this long, so that an odd frame changes nothing.
const CONFIRM_MS = 250

const WAITING: TouchProgress = {phase: 'waiting', guidance: 'coverLens', elapsedMs: 0, wave: 0, result: null}

/** One unbroken stay of a finger on the lens. */
const startTouch = (first: FrameSample): Touch => {
  const follow = createLiveWave(first)
  const advise = createTouchAdvice(first.timeMs)
  const measured: FrameSample[] = []

  return (frame: FrameSample): TouchProgress => {
    const signal = follow(frame)
    const {wave} = signal
    const guidance = advise(signal, frame.timeMs)
    const touchedMs = frame.timeMs - first.timeMs

    if (touchedMs < CONFIRM_MS) return WAITING
    if (touchedMs < SETTLE_MS) return {phase: 'settling', guidance, elapsedMs: 0, wave, result: null}

    measured.push(frame)

    const elapsedMs = frame.timeMs - measured[0].timeMs

    return elapsedMs < PULSE_CHECK_MS
      ? {phase: 'measuring', guidance, elapsedMs, wave, result: null}
      : {phase: 'done', guidance, elapsedMs: PULSE_CHECK_MS, wave, result: analysePulse(measured)}
  }
}

/** Runs one pulse check on the frames' own clock. Once done, it keeps giving the same result. */
export const createPulseMeter = (): PulseMeter => {
  let progress: PulseProgress = {...WAITING, hasRestarted: false}
  let touch: Touch | null = null
  let uncoveredAtMs: number | null = null
  let latestMs = -Infinity

  const restart = (): void => {
    touch = null
    progress = {...WAITING, hasRestarted: progress.hasRestarted || progress.phase === 'measuring'}
  }

  const add = (frame: FrameSample): PulseProgress => {
    if (progress.phase === 'done') return progress

    // A camera that starts again may start its clock again.
    if (frame.timeMs < latestMs) restart()

    latestMs = frame.timeMs

    if (showsFinger(frame)) {
      uncoveredAtMs = null
      touch ??= startTouch(frame)
      progress = {...touch(frame), hasRestarted: progress.hasRestarted}
    } else {
      uncoveredAtMs ??= frame.timeMs

      if (frame.timeMs - uncoveredAtMs >= CONFIRM_MS) restart()
    }

    return progress
  }

  return {add}
}
