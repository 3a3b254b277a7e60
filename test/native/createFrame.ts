const WIDTH = 6
const HEIGHT = 4
const ROW_PADDING = new Array(8).fill(255)

/** Creates a uniform camera frame with padded rows. `pixel` is four bytes in the order of `pixelFormat`. */
export const createFrame = ({pixel = [200, 40, 10, 255], pixelFormat = 'rgb-rgba-8-bit', timestamp = 0} = {}) => {
  const row = [...new Array(WIDTH).fill(pixel).flat(), ...ROW_PADDING]

  return {
    width: WIDTH,
    height: HEIGHT,
    bytesPerRow: row.length,
    pixelFormat,
    timestamp,
    getPixelBuffer: jest.fn(() => Uint8Array.from(new Array(HEIGHT).fill(row).flat()).buffer),
    dispose: jest.fn()
  }
}
