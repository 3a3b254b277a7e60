import {sum} from 'd3-array'

/** Mono samples at `SAMPLE_RATE_HZ`, where 1 is full scale. */
export type Audio = Float64Array

/** A value that changes with time. */
export type Curve = (timeSec: number) => number

export const SAMPLE_RATE_HZ = 24_000
export const FULL_TURN = 2 * Math.PI

/** Overtones above this are left out, well before they could alias. */
export const HIGHEST_PARTIAL_HZ = 10_000

export const toSamples = (seconds: number): number => Math.round(seconds * SAMPLE_RATE_HZ)

export const toSeconds = (samples: number): number => samples / SAMPLE_RATE_HZ

export const silence = (seconds: number): Audio => new Float64Array(toSamples(seconds))

export const render = (seconds: number, valueAt: Curve): Audio =>
  silence(seconds).map((_, index) => valueAt(toSeconds(index)))

export const shape = (audio: Audio, gainAt: Curve): Audio =>
  audio.map((sample, index) => sample * gainAt(toSeconds(index)))

export const amplify = (audio: Audio, gain: number): Audio => audio.map(sample => sample * gain)

export const rms = (audio: Audio): number => Math.sqrt(sum(audio, sample => sample * sample) / audio.length)
