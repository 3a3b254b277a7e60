import {randomNormal} from 'd3-random'

import {type Audio, render, shape} from './audio'
import type {Random} from './createRandom'
import {swell} from './curves'
import {chain, filterLoop, highpass, lowpass} from './filters'

export type Band = [lowHz: number, highHz: number]

export const noise = (seconds: number, random: Random): Audio => render(seconds, randomNormal.source(random)())

export const noiseBand = (seconds: number, [lowHz, highHz]: Band, random: Random): Audio =>
  filterLoop(noise(seconds, random), chain(highpass(lowHz), lowpass(highHz)))

/** A puff of noise: a click when it lasts milliseconds, a breaking wave when it lasts seconds. */
export const noiseBurst = (band: Band, riseSec: number, decaySec: number, random: Random): Audio =>
  shape(noiseBand(riseSec + decaySec, band, random), swell(riseSec, decaySec))
