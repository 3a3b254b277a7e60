import {cumsum} from 'd3-array'

import {SAMPLE_RATE_HZ} from './pulseBand'

/** Returns the moving RMS of `values` over a centred 2 s window. */
export const computeEnvelope = (values: number[]): number[] => {
  const cumulativeEnergy = cumsum([0, ...values], value => value * value)

  return values.map((_, index) => {
    const start = Math.max(0, index - SAMPLE_RATE_HZ)
    const end = Math.min(values.length, index + SAMPLE_RATE_HZ)

    return Math.sqrt((cumulativeEnergy[end] - cumulativeEnergy[start]) / (end - start))
  })
}
