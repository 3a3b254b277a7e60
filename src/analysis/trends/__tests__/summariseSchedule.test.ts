import {buildNight} from '@test/buildNight'
import {formatTimeOfDay} from '@utility/timeOfDay'

import {summariseDays} from '../summariseDays'
import {summariseSchedule} from '../summariseSchedule'

const summarise = (...nights) =>
  summariseSchedule(
    summariseDays(
      nights.map(({date}) => date),
      nights
    )
  )

test('bedtimes of 23:30 and 00:30 average to 00:00', () => {
  const schedule = summarise(
    buildNight('2027-04-01T23:30Z', '2027-04-02T07:00Z'),
    buildNight('2027-04-03T00:30Z', '2027-04-03T07:00Z')
  )

  expect(formatTimeOfDay(schedule.bed, true)).toBe('00:00')
  expect(schedule.bedSpreadMin).toBe(30)
})

test('bedtimes either side of noon stay adjacent for a day sleeper', () => {
  const schedule = summarise(
    buildNight('2027-04-01T11:00Z', '2027-04-01T18:00Z'),
    buildNight('2027-04-02T13:00Z', '2027-04-02T20:00Z')
  )

  expect(schedule.spans).toEqual([
    {bed: 660, wake: 1080},
    {bed: 780, wake: 1200}
  ])
})

test('a DST change does not shift the wake time', () => {
  const schedule = summarise(
    buildNight('2027-03-27T23:00+01:00', '2027-03-28T07:00+02:00', {timeZone: 'Europe/Berlin'})
  )

  expect(formatTimeOfDay(schedule.wake, true)).toBe('07:00')
})

test('a period with no nights has no schedule', () => {
  expect(summarise()).toBeNull()
})
