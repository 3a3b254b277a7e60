interface FrameLayout {
  width: number
  height: number
  bytesPerRow: number
  order: 'bgra' | 'rgba'
}

/** Returns the mean colour of a uniform grid of at most 64 × 64 of `pixels`. Runs on the camera thread. */
export const averageFrame = (pixels: Uint8Array, layout: FrameLayout): {red: number; green: number; blue: number} => {
  'worklet'

  const GRID_SIZE = 64
  const BYTES_PER_PIXEL = 4

  const {width, height, bytesPerRow, order} = layout
  const rowStep = Math.ceil(height / GRID_SIZE)
  const byteStep = Math.ceil(width / GRID_SIZE) * BYTES_PER_PIXEL
  const redOffset = order === 'rgba' ? 0 : 2
  const blueOffset = 2 - redOffset

  let red = 0
  let green = 0
  let blue = 0
  let pixelCount = 0

  for (let row = 0; row < height; row += rowStep) {
    const rowEnd = row * bytesPerRow + width * BYTES_PER_PIXEL

    for (let index = row * bytesPerRow; index < rowEnd; index += byteStep) {
      red += pixels[index + redOffset]
      green += pixels[index + 1]
      blue += pixels[index + blueOffset]
      pixelCount++
    }
  }

  const divisor = Math.max(1, pixelCount)

  return {red: red / divisor, green: green / divisor, blue: blue / divisor}
}
