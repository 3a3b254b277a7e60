import {pairs} from 'd3-array'
import fc from 'fast-check'

import {fitLabels} from '../fitLabels'

test('visible labels never overlap', () => {
  fc.assert(
    fc.property(fc.integer({min: 1, max: 31}), fc.integer({min: 10, max: 90}), (labelCount, labelWidth) => {
      const labels = Array.from({length: labelCount}, (_, index) => ({x: (index * 280) / labelCount, text: 'Mo'}))
      const visible = fitLabels(labels, 280, () => labelWidth)

      expect(visible.length).toBeGreaterThan(0)
      for (const [left, right] of pairs(visible)) expect(right.x - left.x).toBeGreaterThan(labelWidth)
    }),
    {seed: 1}
  )
})

test('labels at the edges move inside the chart', () => {
  const labels = [
    {x: 0, text: 'a'},
    {x: 280, text: 'b'}
  ]

  expect(fitLabels(labels, 280, () => 40).map(({x}) => x)).toEqual([20, 260])
})
