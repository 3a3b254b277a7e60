import {DAY_MS, MINUTE_MS} from '@constants/time'
import {parseTimeOfDay} from '@utility/timeOfDay'
import {toWallClock} from '@utility/wallClock'

/** Returns two instants for a repeated `wallClock` time, and the DST transition for a skipped one. */
const findInstantsForWallClock = (wallClock: number, timeZone: string): number[] => {
  const [earlierCandidate, laterCandidate] = [wallClock - DAY_MS, wallClock + DAY_MS]
    .map(probeInstant => wallClock - (toWallClock(probeInstant, timeZone) - probeInstant))
    .sort((first, second) => first - second)

  const matches = [earlierCandidate, laterCandidate].filter(instant => toWallClock(instant, timeZone) === wallClock)

  if (matches.length > 0) return matches

  let transitionAt = earlierCandidate

  while (toWallClock(transitionAt, timeZone) < wallClock) transitionAt += MINUTE_MS

  return [transitionAt]
}

/** Returns the first instant after `now` at which the wall clock in `timeZone` shows `time` (HH:mm). */
export const getNextAlarmTime = (time: string, now: number, timeZone: string): number => {
  const midnight = Math.floor(toWallClock(now, timeZone) / DAY_MS) * DAY_MS
  const today = midnight + parseTimeOfDay(time) * MINUTE_MS

  return (
    findInstantsForWallClock(today, timeZone).find(instant => instant > now) ??
    findInstantsForWallClock(today + DAY_MS, timeZone)[0]
  )
}

/** Returns the new `dueAt` after a time zone change, or `now` if the change skips the alarm time. */
export const rescheduleAlarm = (
  alarm: {time: string; dueAt: number},
  oldTimeZone: string,
  newTimeZone: string,
  now: number
): number =>
  toWallClock(now, newTimeZone) >= toWallClock(alarm.dueAt, oldTimeZone)
    ? now
    : getNextAlarmTime(alarm.time, now, newTimeZone)
