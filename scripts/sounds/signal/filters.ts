import {createBiquad} from '@analysis/signal/createBiquad'

import {type Audio, SAMPLE_RATE_HZ, toSamples} from './audio'

export type Filter = (input: number) => number

const WARM_UP_SEC = 4

export const lowpass = (hz: number, q?: number): Filter => createBiquad('lowpass', hz, SAMPLE_RATE_HZ, q)

export const highpass = (hz: number, q?: number): Filter => createBiquad('highpass', hz, SAMPLE_RATE_HZ, q)

export const bandpass = (hz: number, q?: number): Filter => createBiquad('bandpass', hz, SAMPLE_RATE_HZ, q)

export const chain = (...filters: Filter[]): Filter => filters.reduce((first, next) => input => next(first(input)))

/** The filter hears the loop's end first, so its output runs across the seam as it does anywhere else. */
export const filterLoop = (loop: Audio, filter: Filter): Audio => {
  loop.subarray(-toSamples(WARM_UP_SEC)).forEach(filter)

  return loop.map(filter)
}
