import {toIso} from '@utility/wallClock'

/** Returns an `updatedAt` that is later than `previous`, even if the device clock is behind. */
export const getNextUpdatedAt = (previous: string | undefined, now: number): string =>
  toIso(previous ? Math.max(now, Date.parse(previous) + 1) : now)
