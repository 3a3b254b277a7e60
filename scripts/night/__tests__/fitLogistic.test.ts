import {range} from 'd3-array'
import {randomLcg} from 'd3-random'

import {fitLogistic} from '../fitLogistic'

test('finds the weights that made the examples', () => {
  const random = randomLcg(1)

  const examples = range(20_000).map(() => {
    const value = 4 * random() - 2

    return {values: [1, value], isPositive: random() < 1 / (1 + Math.exp(1 - 2 * value))}
  })

  expect(fitLogistic(examples).map(weight => Math.round(weight * 5) / 5)).toEqual([-1, 2])
})
