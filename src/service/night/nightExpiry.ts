import {EPOCH_MS, HOUR_MS, MINUTE_MS} from '@constants/time'
import {Epoch} from '@data/models/Epoch'
import {OpenNight} from '@data/models/OpenNight'

import {getRingTime} from './advanceNight'

const LATE_RING_GRACE_MS = 30 * MINUTE_MS
const MAX_GAP_MS = 2 * HOUR_MS

export const getLastEpochEnd = (night: OpenNight, epochs: Epoch[]): number =>
  night.startAt + ((epochs.at(-1)?.index ?? -1) + 1) * EPOCH_MS

/** Whether `now` is too late to ring the alarm or, for a night with no alarm, to resume recording. */
export const isNightExpired = (night: OpenNight, epochs: Epoch[], now: number): boolean => {
  const dueAt = night.phase.name === 'ringing' ? night.phase.dueAt : getRingTime(night)

  return dueAt === null ? now > getLastEpochEnd(night, epochs) + MAX_GAP_MS : now > dueAt + LATE_RING_GRACE_MS
}
