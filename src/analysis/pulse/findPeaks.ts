import {range} from 'd3-array'

export interface Peak {
  /** The position in samples, with a fraction. */
  at: number
  height: number
}

/** Local maxima above zero, each placed between samples by the parabola through its neighbours. */
export const findPeaks = (values: number[]): Peak[] =>
  range(1, values.length - 1)
    .filter(at => values[at] > 0 && values[at] > values[at - 1] && values[at] >= values[at + 1])
    .map(at => {
      const tilt = (values[at + 1] - values[at - 1]) / 2
      const offset = tilt / (2 * values[at] - values[at - 1] - values[at + 1])

      return {at: at + offset, height: values[at] + (tilt * offset) / 2}
    })
