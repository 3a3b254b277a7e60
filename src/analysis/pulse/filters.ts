import {BAND_HIGH_HZ, BAND_LOW_HZ, SAMPLE_RATE_HZ} from './pulseBand'
import {createBiquad} from '../signal/createBiquad'

type Filter = (input: number) => number

const NOTCH_BANDWIDTH_HZ = 0.3

export const createBandPassFilter = (): Filter => {
  const applyHighPass = createBiquad('highpass', BAND_LOW_HZ, SAMPLE_RATE_HZ)
  const applyLowPass = createBiquad('lowpass', BAND_HIGH_HZ, SAMPLE_RATE_HZ)

  return input => applyLowPass(applyHighPass(input))
}

export const createNotchFilter = (frequencyHz: number): Filter => {
  const applyBandPass = createBiquad('bandpass', frequencyHz, SAMPLE_RATE_HZ, frequencyHz / NOTCH_BANDWIDTH_HZ)

  return input => input - applyBandPass(input)
}

/** Filters `values` forward and backward, which cancels the phase shift. */
export const applyZeroPhaseFilter = (values: number[], createFilter: () => Filter): number[] =>
  values.map(createFilter()).reverse().map(createFilter()).reverse()
