import fc from 'fast-check'

import {HOUR_MS} from '@constants/time'
import {formatTimeOfDay} from '@utility/timeOfDay'

import {getNextAlarmTime, rescheduleAlarm} from '../alarmTime'

test.each([
  ['later today', '07:00', '2027-01-08T01:00+01:00', '2027-01-08T07:00+01:00'],
  ['tomorrow if it is now', '07:00', '2027-01-08T07:00+01:00', '2027-01-09T07:00+01:00'],
  ['at the transition if DST skips it', '02:30', '2027-03-27T23:00+01:00', '2027-03-28T03:00+02:00'],
  ['at its first occurrence if DST repeats it', '02:30', '2027-10-30T23:00+02:00', '2027-10-31T02:30+02:00']
])('the alarm is due %s', (_, time, now, expected) => {
  expect(getNextAlarmTime(time, Date.parse(now), 'Europe/Berlin')).toBe(Date.parse(expected))
})

test.each([
  ['2027-03-27T23:00+01:00', 7],
  ['2027-10-30T23:00+02:00', 9]
])('from %s, 07:00 in Berlin is %i hours away', (bedtime, expectedHours) => {
  const now = Date.parse(bedtime)

  expect(getNextAlarmTime('07:00', now, 'Europe/Berlin') - now).toBe(expectedHours * HOUR_MS)
})

test('in any zone, the alarm is due within 25 hours at the requested local time', () => {
  const instants = fc.integer({min: Date.parse('2026-01-01'), max: Date.parse('2030-01-01')})
  const zones = fc.constantFrom('Europe/Berlin', 'America/St_Johns', 'Asia/Kathmandu', 'Australia/Lord_Howe')
  const minutesOutsideDstGaps = fc.integer({min: 3 * 60, max: 1439})

  fc.assert(
    fc.property(instants, zones, minutesOutsideDstGaps, (now, timeZone, minute) => {
      const time = formatTimeOfDay(minute, true)
      const dueAt = getNextAlarmTime(time, now, timeZone)

      expect(dueAt).toBeGreaterThan(now)
      expect(dueAt - now).toBeLessThanOrEqual(25 * HOUR_MS)
      expect(new Date(dueAt).toLocaleTimeString('en-GB', {timeZone})).toBe(`${time}:00`)
    }),
    {seed: 1, numRuns: 500}
  )
})

test.each([
  ['keeps the local time going west', 'Europe/London', '2027-01-08T02:00Z', '2027-01-08T07:00Z'],
  ['keeps the local time going east', 'Europe/Helsinki', '2027-01-08T02:00Z', '2027-01-08T05:00Z'],
  ['is due at once if the change skips it', 'Europe/Helsinki', '2027-01-08T05:30Z', '2027-01-08T05:30Z']
])('after a time zone change the alarm %s', (_, newZone, now, expected) => {
  const alarm = {time: '07:00', dueAt: Date.parse('2027-01-08T07:00+01:00')}

  expect(rescheduleAlarm(alarm, 'Europe/Berlin', newZone, Date.parse(now))).toBe(Date.parse(expected))
})
