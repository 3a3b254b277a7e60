import {sort} from 'd3-array'
import fc from 'fast-check'

import {mapSortedWindows} from '../mapSortedWindows'

test('gives the same windows as sorting each one', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(12), {maxLength: 60, size: 'max'}), fc.nat(20), (values, reach) => {
      const expected = values.map((_, at) => String(sort(values.slice(Math.max(0, at - reach), at + reach + 1))))

      expect(mapSortedWindows(values, 2 * reach + 1, String)).toEqual(expected)
    }),
    {seed: 1}
  )
})
