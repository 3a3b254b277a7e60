import {format} from 'date-fns/format'
import {parseISO} from 'date-fns/parseISO'

const PATTERNS = {
  long: 'EEEE, d MMMM',
  title: 'EEEE, d MMM',
  short: 'EEE d MMM',
  withYear: 'd MMM yyyy',
  weekdayAndDay: 'EEE d',
  weekdayLetters: 'EEEEEE',
  dayAndMonth: 'd MMM',
  month: 'MMMM',
  monthAndYear: 'MMMM yyyy'
}

/** Formats a yyyy-MM-dd date. */
export const formatIsoDate = (date: string, style: keyof typeof PATTERNS): string =>
  format(parseISO(date), PATTERNS[style])

export const isSameYear = (date: string, other: string): boolean => date.slice(0, 4) === other.slice(0, 4)

/** "Fri 8 Jan" within this year, "8 Jan 2025" outside it. */
export const formatDay = (date: string, today: string): string =>
  formatIsoDate(date, isSameYear(date, today) ? 'short' : 'withYear')

/** "Thu 7 – Fri 8 Jan" for a night of this year that passed midnight. */
export const formatNightDates = (startDate: string, endDate: string, today: string): string =>
  startDate !== endDate && isSameYear(endDate, today)
    ? `${formatIsoDate(startDate, 'weekdayAndDay')} – ${formatIsoDate(endDate, 'short')}`
    : formatDay(endDate, today)
