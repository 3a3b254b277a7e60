import {sum} from 'd3-array'
import fc from 'fast-check'

import {apportion} from '../apportion'

test('gives what is left to the largest remainders, the first on a tie', () => {
  expect(apportion([14, 27, 59], 10)).toEqual([1, 3, 6])
  expect(apportion([1, 1, 1], 100)).toEqual([34, 33, 33])
  expect(apportion([0, 0], 100)).toEqual([0, 0])
})

test('shares add up, and each is within one of its exact value', () => {
  const someWeights = fc.array(fc.nat(1000), {maxLength: 6}).filter(weights => sum(weights) > 0)

  fc.assert(
    fc.property(someWeights, fc.nat(1000), (weights, total) => {
      const shares = apportion(weights, total)

      expect(sum(shares)).toBe(total)
      shares.forEach((share, at) => expect(Math.abs(share - (weights[at] * total) / sum(weights))).toBeLessThan(1))
    }),
    {seed: 1}
  )
})
