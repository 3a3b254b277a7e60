import {range} from 'd3-array'

import {createBubbleRenderer} from './createBubbleRenderer'
import {modulateLevel} from './modulateLevel'
import {scatterEvents} from './scatterEvents'
import {applyEnvelope, type Audio, createSilence} from '../dsp/audio'
import type {Random} from '../dsp/createRandom'
import {createEnvelope} from '../dsp/curves'
import {addToLoop, mixLayers} from '../dsp/mixing'
import {renderBandNoise, renderNoiseBurst} from '../dsp/noise'

const WAVE_SEC = 23
const BURSTS_PER_WAVE = 9

// The wave grid starts this long before the seam, so that a preview does not start between two waves.
const GRID_ADVANCE_SEC = 4

const applyWaveEnvelope = (audio: Audio, peakSec: number): Audio =>
  applyEnvelope(audio, createEnvelope(peakSec, WAVE_SEC - peakSec))

/** Low noise and the surf bursts peak near `crestSec`. High noise and bubbles follow, as the foam. */
const renderWave = (random: Random): Audio => {
  const crestSec = random(1.8, 3.2)
  const surf = createSilence(WAVE_SEC)

  range(BURSTS_PER_WAVE).forEach(() => {
    const burst = renderNoiseBurst([random(350, 700), random(1200, 3000)], random(0.3, 0.9), random(7, 12), random)

    addToLoop(surf, burst, crestSec + random(-1, 1.4), random(0.4, 1))
  })

  const highNoise = modulateLevel(
    renderBandNoise(WAVE_SEC, [1800, 5500], random),
    {depthDb: 2, intervalSec: 0.2},
    random
  )

  const bubbles = scatterEvents(WAVE_SEC, {rateHz: 260, spreadDb: 24}, createBubbleRenderer([1600, 6000]), random)
  const lowNoise = renderBandNoise(WAVE_SEC, [180, 950], random)

  return mixLayers(
    [applyWaveEnvelope(lowNoise, crestSec), -3],
    [modulateLevel(surf, {depthDb: 1.5, intervalSec: 0.09}, random), 0],
    [applyWaveEnvelope(highNoise, crestSec + 2.4), -9],
    [applyWaveEnvelope(bubbles, crestSec + 3.4), -15]
  )
}

const renderDistantWave = (random: Random): Audio =>
  renderNoiseBurst([250, random(800, 1400)], random(1.5, 3), random(8, 12), random)

export const renderOcean = (durationSec: number, random: Random): Audio => {
  const waveDistribution = {rateHz: 1 / 9.5, spreadDb: 4, jitter: 0.45, offsetSec: durationSec - GRID_ADVANCE_SEC}

  return mixLayers(
    [scatterEvents(durationSec, waveDistribution, renderWave, random), 0],
    [scatterEvents(durationSec, {rateHz: 0.4, spreadDb: 6, jitter: 1}, renderDistantWave, random), -7],
    [renderBandNoise(durationSec, [700, 3500], random), -17],
    [renderBandNoise(durationSec, [60, 260], random), -12]
  )
}
