import {findBestPath} from '../findBestPath'

const pathAround = middle => findBestPath([[9, 0], middle, [9, 0]], 2)

test('changes state only when that gains more than it costs, or when it must', () => {
  expect(pathAround([0, 3])).toEqual([0, 0, 0])
  expect(pathAround([0, 5])).toEqual([0, 1, 0])
  expect(pathAround([-Infinity, -50])).toEqual([0, 1, 0])
})
