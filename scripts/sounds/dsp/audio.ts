import {sum} from 'd3-array'

import type {Random} from './createRandom'

/** Mono samples at `SAMPLE_RATE_HZ`, where 1 is full scale. */
export type Audio = Float64Array

/** A function of time, such as a gain envelope or a pitch contour. */
export type Curve = (timeSec: number) => number

/** Synthesises one variant of a sound. */
export type Renderer = (random: Random) => Audio

export const SAMPLE_RATE_HZ = 24_000
export const TWO_PI = 2 * Math.PI

/** Higher partials are omitted, to prevent aliasing at the 12 kHz Nyquist frequency. */
export const MAX_PARTIAL_HZ = 10_000

export const toSamples = (seconds: number): number => Math.round(seconds * SAMPLE_RATE_HZ)

export const toSeconds = (sampleCount: number): number => sampleCount / SAMPLE_RATE_HZ

export const createSilence = (durationSec: number): Audio => new Float64Array(toSamples(durationSec))

export const sampleCurve = (durationSec: number, getValue: Curve): Audio =>
  createSilence(durationSec).map((_, index) => getValue(toSeconds(index)))

export const applyEnvelope = (audio: Audio, getGain: Curve): Audio =>
  audio.map((sample, index) => sample * getGain(toSeconds(index)))

export const applyGain = (audio: Audio, gain: number): Audio => audio.map(sample => sample * gain)

export const measureRms = (audio: Audio): number => Math.sqrt(sum(audio, sample => sample * sample) / audio.length)

/** Maps an index up to one length before the start, or past the end, into `loop`. */
export const wrapIndex = (loop: Audio, index: number): number => (index + loop.length) % loop.length
