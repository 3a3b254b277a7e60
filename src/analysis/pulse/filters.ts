import {BAND_HIGH_HZ, BAND_LOW_HZ, SAMPLE_HZ} from './pulseBand'
import {createBiquad} from '../signal/createBiquad'

type Filter = (input: number) => number

const NOTCH_WIDTH_HZ = 0.3

export const createBandPass = (): Filter => {
  const highPass = createBiquad('highpass', BAND_LOW_HZ, SAMPLE_HZ)
  const lowPass = createBiquad('lowpass', BAND_HIGH_HZ, SAMPLE_HZ)

  return input => lowPass(highPass(input))
}

export const createNotch = (frequencyHz: number): Filter => {
  const tone = createBiquad('bandpass', frequencyHz, SAMPLE_HZ, frequencyHz / NOTCH_WIDTH_HZ)

  return input => input - tone(input)
}

/** Filters forward and back, so that no beat moves in time. */
export const filterBothWays = (values: number[], createFilter: () => Filter): number[] =>
  values.map(createFilter()).reverse().map(createFilter()).reverse()
