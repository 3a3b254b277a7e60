import {BAND_HIGH_HZ, BAND_LOW_HZ, SAMPLE_HZ} from './pulseBand'
import {createBiquad} from '../signal/createBiquad'

const filterAndReverse = (values: number[]): number[] => {
  const highPass = createBiquad('highpass', BAND_LOW_HZ, SAMPLE_HZ)
  const lowPass = createBiquad('lowpass', BAND_HIGH_HZ, SAMPLE_HZ)

  return values.map(value => lowPass(highPass(value))).reverse()
}

/** Keeps the pulse band. It runs forward and back, so no beat moves in time. */
export const bandPass = (values: number[]): number[] => filterAndReverse(filterAndReverse(values))
