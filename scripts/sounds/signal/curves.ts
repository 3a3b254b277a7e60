import {range} from 'd3-array'

import {clamp} from '@utility/clamp'

import type {Curve} from './audio'
import type {Random} from './createRandom'

/** Goes from 0 to 1 without a corner as `progress` does, and holds still outside. */
export const ease = (progress: number): number => (1 - Math.cos(Math.PI * clamp(progress, 0, 1))) / 2

/** Rises to 1, then falls by 60 dB over `decaySec`. */
export const swell =
  (riseSec: number, decaySec: number): Curve =>
  time =>
    time < riseSec ? ease(time / riseSec) : 1000 ** ((riseSec - time) / decaySec)

/** Passes smoothly through evenly spaced points. */
export const glide =
  (points: number[], seconds: number): Curve =>
  time => {
    const position = (time / seconds) * (points.length - 1)
    const index = clamp(Math.floor(position), 0, points.length - 2)

    return points[index] + (points[index + 1] - points[index]) * ease(position - index)
  }

/** Wanders between -1 and 1, turning about every `turnSec`. It starts and ends at 0, so it loops. */
export const drift = (seconds: number, turnSec: number, random: Random): Curve =>
  glide([0, ...range(1, Math.round(seconds / turnSec)).map(() => random(-1, 1)), 0], seconds)
