import {DAY_MIN} from '@constants/time'

const padTwoDigits = (value: number): string => String(value).padStart(2, '0')

/** Returns `minutes` modulo 1440, never negative. */
export const wrapMinutes = (minutes: number): number => ((minutes % DAY_MIN) + DAY_MIN) % DAY_MIN

/** Reads HH:mm as minutes since midnight. */
export const parseTimeOfDay = (time: string): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3))

/** "07:05", or "7:05 AM" with a non-breaking space. */
export const formatTimeOfDay = (minuteOfDay: number, uses24Hours: boolean): string => {
  const wrapped = wrapMinutes(Math.round(minuteOfDay))
  const hour = Math.floor(wrapped / 60)
  const minute = padTwoDigits(wrapped % 60)

  return uses24Hours
    ? `${padTwoDigits(hour)}:${minute}`
    : `${hour % 12 || 12}:${minute}\u00a0${hour < 12 ? 'AM' : 'PM'}`
}

/** For an axis: "07:00" or "7 AM". */
export const formatHour = (minuteOfDay: number, uses24Hours: boolean): string =>
  formatTimeOfDay(minuteOfDay, uses24Hours).replace(/:00(?=\s)/, '')

/** Returns `to - from` in minutes of day, wrapped to the range -720 to 720. */
export const getCircularDifference = (from: number, to: number): number =>
  wrapMinutes(to - from + DAY_MIN / 2) - DAY_MIN / 2
