import {getPeriodContaining, getPreviousPeriod} from '../period'

const SUNDAY = 0
const MONDAY = 1

test.each([
  ['2027-01-10 ends a week that starts on Monday', '2027-01-10', 'week', MONDAY, '2027-01-04', '2027-01-10'],
  ['2027-01-10 begins a week that starts on Sunday', '2027-01-10', 'week', SUNDAY, '2027-01-10', '2027-01-16'],
  ['a week with a DST change has seven dates', '2027-03-30', 'week', SUNDAY, '2027-03-28', '2027-04-03'],
  ['February of a leap year has 29 dates', '2028-02-10', 'month', MONDAY, '2028-02-01', '2028-02-29']
])('%s', (_, date, unit, firstWeekday, first, last) => {
  expect(getPeriodContaining(date, unit, firstWeekday)).toMatchObject({first, last})
})

test.each([
  ['week', '2026-12-28', '2027-01-03'],
  ['month', '2026-12-01', '2026-12-31']
])('the previous %s crosses the year boundary', (unit, first, last) => {
  expect(getPreviousPeriod(getPeriodContaining('2027-01-05', unit, MONDAY))).toMatchObject({first, last})
})
