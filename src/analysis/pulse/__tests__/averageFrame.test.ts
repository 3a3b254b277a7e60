import {averageFrame} from '../averageFrame'

const PADDING_BYTES = 20

const paint = (width, height, bytesAt) => {
  const bytesPerRow = 4 * width + PADDING_BYTES
  // The last row of a camera buffer may come without its padding.
  const pixels = new Uint8Array(bytesPerRow * height - PADDING_BYTES).fill(255)

  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) pixels.set(bytesAt(column, row), row * bytesPerRow + 4 * column)
  }

  return {pixels, layout: {width, height, bytesPerRow, order: 'rgba'}}
}

describe.each([
  ['bgra', [10, 40, 200, 255]],
  ['rgba', [200, 40, 10, 255]]
])('%s with padded rows', (order, bytes) => {
  test.each([
    [1, 1],
    [7, 5],
    [322, 241]
  ])('%d by %d', (width, height) => {
    const {pixels, layout} = paint(width, height, () => bytes)

    expect(averageFrame(pixels, {...layout, order})).toEqual({red: 200, green: 40, blue: 10})
  })
})

test('every part of the frame counts', () => {
  const {pixels, layout} = paint(256, 128, (column, row) => [column < 128 ? 0 : 200, row < 64 ? 0 : 100, 0, 255])

  expect(averageFrame(pixels, layout)).toEqual({red: 100, green: 50, blue: 0})
})

test('a 4K frame costs no more than 64 by 64 pixels', () => {
  let reads = 0

  averageFrame(new Proxy({}, {get: () => ++reads}), {width: 3840, height: 2160, bytesPerRow: 15_360, order: 'bgra'})

  expect(reads).toBeLessThanOrEqual(3 * 64 * 64)
})

test('an empty frame is black', () => {
  const layout = {width: 0, height: 0, bytesPerRow: 0, order: 'rgba'}

  expect(averageFrame(new Uint8Array(), layout)).toEqual({red: 0, green: 0, blue: 0})
})
