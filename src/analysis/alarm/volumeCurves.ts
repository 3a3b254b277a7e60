import {MINUTE_MS} from '@constants/time'
import {clamp} from '@utility/clamp'

const RAMP_START = 0.2
const RAMP_MS = MINUTE_MS
const FADE_MS = 10 * MINUTE_MS

/** Returns the alarm volume: linear from 0.2 to 1 over `RAMP_MS`. */
export const getRampVolume = (elapsedMs: number): number =>
  RAMP_START + (1 - RAMP_START) * clamp(elapsedMs / RAMP_MS, 0, 1)

/** Returns the soundscape's gain, from 1 to 0. Squared, so that perceived loudness falls evenly. */
export const getFadeGain = (remainingMs: number): number => clamp(remainingMs / FADE_MS, 0, 1) ** 2
