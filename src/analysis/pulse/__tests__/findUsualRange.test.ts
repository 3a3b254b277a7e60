import {median, sort} from 'd3-array'
import fc from 'fast-check'

import {MAX_BPM, MIN_BPM} from '@data/models/Pulse'

import {findUsualRange, USUAL_RANGE_MIN_READINGS} from '../findUsualRange'

test.each([0, USUAL_RANGE_MIN_READINGS - 1])('returns null for %d readings', readingCount => {
  expect(findUsualRange(Array(readingCount).fill(60))).toBeNull()
})

test('identical readings get the minimum margin of 2 bpm', () => {
  expect(findUsualRange(Array(USUAL_RANGE_MIN_READINGS).fill(60))).toEqual({low: 58, high: 62})
})

test('the margin is twice the median absolute deviation', () => {
  expect(findUsualRange([56, 58, 60, 62, 64])).toEqual({low: 56, high: 64})
})

test('one outlier does not widen the range', () => {
  expect(findUsualRange([56, 58, 60, 62, 150])).toEqual({low: 56, high: 64})
})

test('the bounds are rounded to integers', () => {
  expect(findUsualRange([60, 60, 60, 61, 61, 61])).toEqual({low: 59, high: 63})
})

test('MIN_BPM <= low <= median <= high <= MAX_BPM', () => {
  const readings = fc.array(fc.integer({min: MIN_BPM, max: MAX_BPM}), {minLength: USUAL_RANGE_MIN_READINGS})

  fc.assert(
    fc.property(readings, bpms => {
      const {low, high} = findUsualRange(bpms)
      const values = [MIN_BPM, low, median(bpms), high, MAX_BPM]

      expect(values).toEqual(sort(values))
    }),
    {seed: 1}
  )
})
