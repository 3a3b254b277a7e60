import {averageFrame} from '../averageFrame'

const PADDING_BYTES = 20

const createPaddedBuffer = (width, height, getPixel) => {
  const bytesPerRow = 4 * width + PADDING_BYTES
  // A camera buffer may omit the padding of its last row.
  const pixels = new Uint8Array(bytesPerRow * height - PADDING_BYTES).fill(255)

  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) pixels.set(getPixel(column, row), row * bytesPerRow + 4 * column)
  }

  return {pixels, layout: {width, height, bytesPerRow, order: 'rgba'}}
}

describe.each([
  ['bgra', [10, 40, 200, 255]],
  ['rgba', [200, 40, 10, 255]]
])('%s with padded rows', (order, pixel) => {
  test.each([
    [1, 1],
    [7, 5],
    [322, 241]
  ])('a uniform %d × %d frame averages to its colour', (width, height) => {
    const {pixels, layout} = createPaddedBuffer(width, height, () => pixel)

    expect(averageFrame(pixels, {...layout, order})).toEqual({red: 200, green: 40, blue: 10})
  })
})

test('all quadrants of the frame have equal weight', () => {
  const getPixel = (column, row) => [column < 128 ? 0 : 200, row < 64 ? 0 : 100, 0, 255]
  const {pixels, layout} = createPaddedBuffer(256, 128, getPixel)

  expect(averageFrame(pixels, layout)).toEqual({red: 100, green: 50, blue: 0})
})

test('at most 64 × 64 pixels of a 4K frame are read', () => {
  let readCount = 0
  const pixels = new Proxy({}, {get: () => ++readCount})

  averageFrame(pixels, {width: 3840, height: 2160, bytesPerRow: 15_360, order: 'bgra'})

  expect(readCount).toBeLessThanOrEqual(3 * 64 * 64)
})

test('an empty frame averages to black', () => {
  const layout = {width: 0, height: 0, bytesPerRow: 0, order: 'rgba'}

  expect(averageFrame(new Uint8Array(), layout)).toEqual({red: 0, green: 0, blue: 0})
})
