import {mean, median} from 'd3-array'

import {createBandPass, filterBothWays} from './filters'
import {findEnvelope} from './findEnvelope'

const WIDE_SWING = 0.012

/** Whether the pulse band moves the brightness by more than an ordinary pulse does. */
export const swingsWidely = (values: number[]): boolean => {
  const changes = values.map(value => value - values[0])
  const swing = median(findEnvelope(filterBothWays(changes, createBandPass))) ?? 0

  return swing > WIDE_SWING * Math.abs(mean(values) ?? 0)
}
