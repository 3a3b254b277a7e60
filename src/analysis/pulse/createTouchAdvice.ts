import {clamp} from '@utility/clamp'

import type {LiveSignal} from './createLiveWave'

export type TouchAdvice = 'pressLighter' | 'holdStill' | 'good'

const FAINT_SWING = 0.0003
// Between these two, a swing is movement only when it is far above this finger's own calm swing.
const MIN_MOVING_SWING = 0.004
const MAX_PULSE_SWING = 0.019
const MOVING_FACTOR = 3

// Advice ends only once the swing is this far back inside its limit.
const RECOVERY_FACTOR = 1.25
const CHANGE_AFTER_MS = 600
const MIN_SHOWN_MS = 1500

const adviceFor = ({swing, calmSwing}: LiveSignal, shown: TouchAdvice): TouchAdvice => {
  const movingSwing = clamp(MOVING_FACTOR * calmSwing, MIN_MOVING_SWING, MAX_PULSE_SWING)

  if (swing > movingSwing / (shown === 'holdStill' ? RECOVERY_FACTOR : 1)) return 'holdStill'
  if (swing < FAINT_SWING * (shown === 'pressLighter' ? RECOVERY_FACTOR : 1)) return 'pressLighter'

  return 'good'
}

/** Pressure squeezes the pulse out of a fingertip, and movement dwarfs it. Advice stays long enough to be read. */
export const createTouchAdvice = (startMs: number): ((signal: LiveSignal, timeMs: number) => TouchAdvice) => {
  let shown: TouchAdvice = 'good'
  let shownAtMs = startMs
  let confirmedAtMs = startMs

  return (signal: LiveSignal, timeMs: number): TouchAdvice => {
    const advice = adviceFor(signal, shown)

    if (advice !== shown && timeMs - confirmedAtMs >= CHANGE_AFTER_MS && timeMs - shownAtMs >= MIN_SHOWN_MS) {
      shown = advice
      shownAtMs = timeMs
    }

    if (advice === shown) confirmedAtMs = timeMs

    return shown
  }
}
