import {mean, median} from 'd3-array'

import {computeEnvelope} from './computeEnvelope'
import {applyZeroPhaseFilter, createBandPassFilter} from './filters'

/** Returns the AC/DC ratio of `values`: the median RMS amplitude in the pulse band, divided by the mean level. */
export const computeRelativeAmplitude = (values: number[]): number => {
  // Starting at 0 avoids the filter's step response.
  const offsetValues = values.map(value => value - values[0])
  const amplitude = median(computeEnvelope(applyZeroPhaseFilter(offsetValues, createBandPassFilter))) ?? 0

  return amplitude / Math.abs(mean(values) ?? 0) || 0
}
