import fc from 'fast-check'

import {buildNight} from '@test/buildNight'

import {computeAverage} from '../computeAverage'
import {getPeriodContaining} from '../period'
import {summariseDays} from '../summariseDays'

const APRIL = getPeriodContaining('2027-04-10', 'month', 1).dates

const averageAsleep = nights => computeAverage(summariseDays(APRIL, nights), sleep => sleep.asleepMin)
const summariseDay = (date, nights) => summariseDays([date], nights)[0].sleep

test('Monday 23:00–07:00 and Tuesday 08:00–15:00 both count on Tuesday', () => {
  const nights = [
    buildNight('2027-04-05T23:00Z', '2027-04-06T07:00Z'),
    buildNight('2027-04-06T08:00Z', '2027-04-06T15:00Z')
  ]

  expect(summariseDay('2027-04-05', nights)).toBeNull()
  expect(summariseDay('2027-04-06', nights).asleepMin).toBe(15 * 60)
})

describe('5 hours and a 1-hour nap on one date', () => {
  const nights = [
    buildNight('2027-04-06T14:00Z', '2027-04-06T15:00Z', {qualityPct: 30}),
    buildNight('2027-04-06T01:00Z', '2027-04-06T06:00Z', {qualityPct: 70})
  ]

  test('add up to 6 hours', () => {
    expect(averageAsleep(nights)).toMatchObject({mean: 360, count: 1})
  })

  test('take quality and bedtime from the longer sleep', () => {
    expect(summariseDay('2027-04-06', nights)).toMatchObject({qualityPct: 70, longest: nights[1]})
  })
})

test('four 8-hour nights in a month average 8 hours, and the other 26 days are gaps', () => {
  const nights = ['01', '08', '15', '22'].map(day => buildNight(`2027-04-${day}T00:00Z`, `2027-04-${day}T08:00Z`))
  const average = averageAsleep(nights)

  expect(average).toMatchObject({mean: 480, count: 4})
  expect(average.values.filter(value => value === null)).toHaveLength(26)
})

test.each([
  ['a sleepless night counts as zero', 0, {mean: 240, count: 2}],
  ['a night without a score enters no average', null, {mean: 480, count: 1}]
])('%s', (_, qualityPct, expected) => {
  const nights = [
    buildNight('2027-04-01T00:00Z', '2027-04-01T08:00Z'),
    buildNight('2027-04-02T00:00Z', '2027-04-02T08:00Z', {lightMin: 0, qualityPct})
  ]

  expect(averageAsleep(nights)).toMatchObject(expected)
})

test('period totals equal a plain recomputation', () => {
  const arbitraryNight = fc
    .record({hour: fc.nat(40 * 24), minutes: fc.integer({min: 60, max: 840}), qualityPct: fc.option(fc.nat(100))})
    .map(({hour, minutes, qualityPct}) => {
      const end = Date.UTC(2027, 2, 27, hour)

      return buildNight(new Date(end - minutes * 60_000).toJSON(), new Date(end).toJSON(), {qualityPct})
    })

  fc.assert(
    fc.property(fc.array(arbitraryNight, {maxLength: 60, size: 'max'}), nights => {
      const counted = nights.filter(({endAt, qualityPct}) => endAt.startsWith('2027-04') && qualityPct !== null)
      const expectedTotal = counted.reduce((total, {lightMin}) => total + lightMin, 0)
      const {mean, count} = averageAsleep(nights)

      expect(count).toBe(new Set(counted.map(({endAt}) => endAt.slice(0, 10))).size)
      expect(mean * count).toBeCloseTo(expectedTotal)
    }),
    {seed: 1}
  )
})
