import {createBiquad} from '@analysis/signal/createBiquad'

import {type Audio, SAMPLE_RATE_HZ, toSamples} from './audio'

/** Processes one sample per call, and keeps state between calls. */
export type Filter = (input: number) => number

const WARM_UP_SEC = 4

export const createLowpass = (hz: number, q?: number): Filter => createBiquad('lowpass', hz, SAMPLE_RATE_HZ, q)

export const createHighpass = (hz: number, q?: number): Filter => createBiquad('highpass', hz, SAMPLE_RATE_HZ, q)

export const createBandpass = (hz: number, q?: number): Filter => createBiquad('bandpass', hz, SAMPLE_RATE_HZ, q)

export const cascadeFilters =
  (...filters: Filter[]): Filter =>
  input =>
    filters.reduce((sample, filter) => filter(sample), input)

/** Initialises the filter's state with the end of `loop`, so that the output is continuous across the seam. */
export const filterLoop = (loop: Audio, filter: Filter): Audio => {
  loop.subarray(-toSamples(WARM_UP_SEC)).forEach(filter)

  return loop.map(filter)
}
