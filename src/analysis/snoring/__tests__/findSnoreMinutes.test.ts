import {findSnoreMinutes} from '../findSnoreMinutes'

test.each([
  ['a night with no sound column is null', [], null],
  ['a night never listened to is null', [null, null, null], null],
  ['a quiet night has no minutes', [null, 0, 0, 0], []],
  ['minutes are counted from the start, gaps included', [null, null, 0, 0, 7, 8, 7, 7, null, null, 6], [2, 3, 5]],
  ['a few snores are no minute', [0, 0, 1, 2, 0, 0], []],
  ['the ends of a spell count when half full', [0, 5, 8, 7, 8, 7, 7, 2], [1, 2, 3]],
  ['a lighter minute inside a spell counts', [8, 7, 4, 1, 8, 7], [0, 1, 2]]
])('%s', (_, snores, minutes) => {
  expect(findSnoreMinutes(snores)).toEqual(minutes)
})
