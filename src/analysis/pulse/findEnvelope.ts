import {cumsum} from 'd3-array'

import {SAMPLE_HZ} from './pulseBand'

/** The root mean square of the second before and after each sample. */
export const findEnvelope = (values: number[]): number[] => {
  const energy = cumsum([0, ...values], value => value * value)

  return values.map((_, at) => {
    const from = Math.max(0, at - SAMPLE_HZ)
    const to = Math.min(values.length, at + SAMPLE_HZ)

    return Math.sqrt((energy[to] - energy[from]) / (to - from))
  })
}
