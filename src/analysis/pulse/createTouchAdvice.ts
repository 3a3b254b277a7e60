export type TouchAdvice = 'pressLighter' | 'holdStill' | 'good'

const FAINT_SWING = 0.0003
const WILD_SWING = 0.012
// Advice ends only once the swing is this far back inside its limit.
const RECOVERY_FACTOR = 1.25
const CHANGE_AFTER_MS = 800

const adviceFor = (swing: number, shown: TouchAdvice): TouchAdvice => {
  if (swing > WILD_SWING / (shown === 'holdStill' ? RECOVERY_FACTOR : 1)) return 'holdStill'
  if (swing < FAINT_SWING * (shown === 'pressLighter' ? RECOVERY_FACTOR : 1)) return 'pressLighter'

  return 'good'
}

/** Pressure squeezes the pulse out of a fingertip, and movement dwarfs it. Advice changes only for a lasting cause. */
export const createTouchAdvice = (startMs: number): ((swing: number, timeMs: number) => TouchAdvice) => {
  let shown: TouchAdvice = 'good'
  let confirmedAtMs = startMs

  return (swing: number, timeMs: number): TouchAdvice => {
    const advice = adviceFor(swing, shown)

    if (advice === shown || timeMs - confirmedAtMs >= CHANGE_AFTER_MS) {
      shown = advice
      confirmedAtMs = timeMs
    }

    return shown
  }
}
