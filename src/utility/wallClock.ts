import {DAY_MIN, MINUTE_MS, SECOND_MS} from '@constants/time'

const formatters = new Map<string, Intl.DateTimeFormat>()

// Numeric fields only, because Hermes lacks the offset formats that time zone libraries rely on.
const getFormatter = (timeZone: string): Intl.DateTimeFormat => {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric'
    })

  formatters.set(timeZone, formatter)

  return formatter
}

export const isTimeZone = (name: string): boolean => {
  try {
    return Boolean(getFormatter(name))
  } catch {
    return false
  }
}

/** Returns the local date and time of `instant` in `timeZone`, encoded as UTC milliseconds. */
export const toWallClock = (instant: number, timeZone: string): number => {
  const [month, day, year, hour, minute, second] = getFormatter(timeZone).format(instant).split(/\D+/).map(Number)

  return Date.UTC(year, month - 1, day, hour % 24, minute, second, instant % SECOND_MS)
}

export const toIso = (instant: number): string => new Date(instant).toISOString()

/** The date in the zone, as yyyy-MM-dd. */
export const getLocalDate = (instant: number, timeZone: string): string =>
  toIso(toWallClock(instant, timeZone)).slice(0, 10)

/** Whole minutes since midnight in the zone. */
export const getMinuteOfDay = (instant: number, timeZone: string): number =>
  Math.floor(toWallClock(instant, timeZone) / MINUTE_MS) % DAY_MIN
