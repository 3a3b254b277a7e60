import {toEpochStages} from '@data/converters/stageRuns'

import {findSleepOnset} from '../findSleepOnset'

const onsetOf = (...runs) => findSleepOnset(toEpochStages(runs))

test('sleep begins with its first 10 unbroken minutes', () => {
  expect(onsetOf(['light', 20])).toBe(0)
  expect(onsetOf(['awake', 4], ['light', 19], ['awake', 1], ['light', 10], ['deep', 10])).toBe(24)
})

test('a gap neither is sleep nor bridges it', () => {
  expect(onsetOf([null, 40], ['light', 15], [null, 1], ['light', 15])).toBeNull()
})
