import {quantile, range} from 'd3-array'
import fc from 'fast-check'

import {toMovement} from '@analysis/staging/toMovement'
import {simulateActivity} from '@dev/sleeper/simulateActivity'

import {isWakeMoment} from '../isWakeMoment'

// Movements of size 1 to 10, half an hour apart.
const ASLEEP = range(1, 11).flatMap(size => [size, ...new Array(59).fill(0)])

test('rings strictly above the 70th percentile of the moving epochs', () => {
  expect([null, 0, 1, 8, 8.5, 50].filter(last => isWakeMoment([...ASLEEP, last]))).toEqual([8.5, 50])
})

test('a resting level is not movement', () => {
  const resting = activity => activity.map((value, at) => value + 0.07 + (at % 3) * 0.01)

  expect([0.05, 1, 9.5].filter(last => isWakeMoment(resting([...ASLEEP, last])))).toEqual([9.5])
})

test('does not ring in the gap after a stir, or with nothing to go by', () => {
  expect(isWakeMoment([...ASLEEP, 50, null])).toBe(false)
  expect(isWakeMoment(new Array(600).fill(0))).toBe(false)
  expect(isWakeMoment([])).toBe(false)
})

test('never rings before sleep onset', () => {
  const tossing = range(200).map(at => (at % 20 < 3 ? 2 : 0))

  expect(isWakeMoment([...tossing, 3])).toBe(false)
  expect(isWakeMoment([...tossing, ...new Array(60).fill(null), 3])).toBe(false)
  expect(isWakeMoment([...tossing, ...new Array(60).fill(0), 3])).toBe(true)
})

test('on any night it rings for the largest movements, and for none up to the percentile', () => {
  fc.assert(
    fc.property(fc.nat(), fc.nat(100), (seed, tenths) => {
      const activity = [...simulateActivity({seed, sleeper: 'calm', epochs: 800}), tenths / 10]
      const movement = toMovement(activity)
      const moving = movement.filter(Boolean)

      return isWakeMoment(activity) ? movement[800] > quantile(moving, 0.7) : movement[800] <= quantile(moving, 0.75)
    }),
    {seed: 1}
  )
})
