import {range} from 'd3-array'

export interface Peak {
  /** A fractional sample index. */
  position: number
  height: number
}

/** Returns the positive local maxima of `values`, refined by parabolic interpolation. */
export const findPeaks = (values: number[]): Peak[] =>
  range(1, values.length - 1)
    .filter(index => values[index] > 0 && values[index] > values[index - 1] && values[index] >= values[index + 1])
    .map(index => {
      const slope = (values[index + 1] - values[index - 1]) / 2
      const offset = slope / (2 * values[index] - values[index - 1] - values[index + 1])

      return {position: index + offset, height: values[index] + (slope * offset) / 2}
    })
