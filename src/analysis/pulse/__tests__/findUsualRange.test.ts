import {median} from 'd3-array'
import fc from 'fast-check'

import {MAX_BPM, MIN_BPM} from '@data/models/Pulse'

import {findUsualRange, USUAL_RANGE_MIN_READINGS} from '../findUsualRange'

test('there is no range until there are enough readings', () => {
  expect(findUsualRange([])).toBeNull()
  expect(findUsualRange(Array(USUAL_RANGE_MIN_READINGS - 1).fill(60))).toBeNull()
  expect(findUsualRange(Array(USUAL_RANGE_MIN_READINGS).fill(60))).toEqual({low: 58, high: 62})
})

test('one outlier does not stretch the range', () => {
  expect(findUsualRange([56, 58, 60, 62, 64])).toEqual({low: 56, high: 64})
  expect(findUsualRange([56, 58, 60, 62, 150])).toEqual({low: 56, high: 64})
})

test('the range is whole, possible rates around the median', () => {
  const readings = fc.array(fc.integer({min: MIN_BPM, max: MAX_BPM}), {minLength: USUAL_RANGE_MIN_READINGS})

  fc.assert(
    fc.property(readings, bpms => {
      const {low, high} = findUsualRange(bpms)
      const rising = [MIN_BPM, low, median(bpms), high, MAX_BPM]

      expect([low, high].every(Number.isInteger)).toBe(true)
      expect(rising).toEqual(rising.toSorted((first, second) => first - second))
    }),
    {seed: 1}
  )
})
