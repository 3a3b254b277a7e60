import {range} from 'd3-array'

import {clamp} from '@utility/clamp'

import type {Curve} from './audio'
import type {Random} from './createRandom'

const AMPLITUDE_RATIO_60_DB = 1000

/** Raised-cosine ramp from 0 to 1. `progress` is clamped to [0, 1]. */
export const easeCosine = (progress: number): number => (1 - Math.cos(Math.PI * clamp(progress, 0, 1))) / 2

/** Gain of an exponential decay that reaches -60 dB when `progress` is 1. */
export const getDecayGain = (progress: number): number => AMPLITUDE_RATIO_60_DB ** -progress

/** Attack-decay envelope: rises to 1 over `attackSec`, then falls by 60 dB over `decaySec`. */
export const createEnvelope =
  (attackSec: number, decaySec: number): Curve =>
  time =>
    time < attackSec ? easeCosine(time / attackSec) : getDecayGain((time - attackSec) / decaySec)

/** Cosine interpolation of `points`, which are evenly spaced over `durationSec`. */
export const interpolatePoints =
  (points: number[], durationSec: number): Curve =>
  time => {
    const fractionalIndex = (time / durationSec) * (points.length - 1)
    const index = clamp(Math.floor(fractionalIndex), 0, points.length - 2)

    return points[index] + (points[index + 1] - points[index]) * easeCosine(fractionalIndex - index)
  }

/** Low-frequency oscillator with a random value in [-1, 1] every `intervalSec`. Both ends are 0, so it loops. */
export const createRandomLfo = (durationSec: number, intervalSec: number, random: Random): Curve =>
  interpolatePoints([0, ...range(1, Math.round(durationSec / intervalSec)).map(() => random(-1, 1)), 0], durationSec)
