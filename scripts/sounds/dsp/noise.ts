import {randomNormal} from 'd3-random'

import {applyEnvelope, type Audio, sampleCurve} from './audio'
import type {Random} from './createRandom'
import {createEnvelope} from './curves'
import {cascadeFilters, createHighpass, createLowpass, filterLoop} from './filters'

export type Band = [lowHz: number, highHz: number]

export const renderGaussianNoise = (durationSec: number, random: Random): Audio =>
  sampleCurve(durationSec, randomNormal.source(random)())

export const renderBandNoise = (durationSec: number, [lowHz, highHz]: Band, random: Random): Audio =>
  filterLoop(renderGaussianNoise(durationSec, random), cascadeFilters(createHighpass(lowHz), createLowpass(highHz)))

export const renderNoiseBurst = (band: Band, attackSec: number, decaySec: number, random: Random): Audio =>
  applyEnvelope(renderBandNoise(attackSec + decaySec, band, random), createEnvelope(attackSec, decaySec))
