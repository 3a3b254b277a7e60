import {addDays} from 'date-fns/addDays'
import {getDaysInMonth} from 'date-fns/getDaysInMonth'
import {lightFormat} from 'date-fns/lightFormat'
import {parseISO} from 'date-fns/parseISO'

export type PeriodUnit = 'week' | 'month'

/** A calendar week or month. Dates are yyyy-MM-dd strings, so time zones and DST do not affect them. */
export interface Period {
  unit: PeriodUnit
  first: string
  last: string
  dates: string[]
}

export const shiftDate = (date: string, days: number): string =>
  lightFormat(addDays(parseISO(date), days), 'yyyy-MM-dd')

/** `firstWeekday` is 0 for Sunday. */
export const getPeriodContaining = (date: string, unit: PeriodUnit, firstWeekday: number): Period => {
  const day = parseISO(date)
  const dayIndex = unit === 'week' ? (day.getDay() - firstWeekday + 7) % 7 : day.getDate() - 1
  const length = unit === 'week' ? 7 : getDaysInMonth(day)
  const dates = Array.from({length}, (_, index) => shiftDate(date, index - dayIndex))

  return {unit, dates, first: dates[0], last: dates[length - 1]}
}

export const getPreviousPeriod = ({first, unit}: Period): Period =>
  getPeriodContaining(shiftDate(first, -1), unit, parseISO(first).getDay())
