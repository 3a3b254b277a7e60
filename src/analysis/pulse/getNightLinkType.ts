import {HOUR_MS} from '@constants/time'
import {Night} from '@data/models/Night'

const LINK_WINDOW_MS = 24 * HOUR_MS
const MORNING_WINDOW_MS = 2 * HOUR_MS

/** Classifies a reading by the time from the night's end to `takenAt`. Null means it is not linked. */
export const getNightLinkType = (night: Pick<Night, 'endAt'>, takenAt: number): 'morning' | 'sameDay' | null => {
  const sinceWakingMs = takenAt - Date.parse(night.endAt)

  if (sinceWakingMs < 0 || sinceWakingMs > LINK_WINDOW_MS) return null

  return sinceWakingMs <= MORNING_WINDOW_MS ? 'morning' : 'sameDay'
}
