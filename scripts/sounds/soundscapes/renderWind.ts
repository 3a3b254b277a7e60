import {scatterEvents} from './scatterEvents'
import {applyEnvelope, type Audio, type Curve} from '../dsp/audio'
import type {Random} from '../dsp/createRandom'
import {createRandomLfo, interpolatePoints} from '../dsp/curves'
import {toGain} from '../dsp/decibels'
import {mixLayers} from '../dsp/mixing'
import {renderBandNoise, renderNoiseBurst} from '../dsp/noise'
import {renderTone} from '../dsp/renderTone'

/** A swept sine, ring-modulated by low-frequency noise to give narrow-band noise. */
const renderAeolianTone = (random: Random): Audio => {
  const durationSec = random(5, 9)
  const baseHz = random(480, 820)
  const modulator = renderBandNoise(durationSec, [2, 45], random)
  const contourHz = [baseHz, baseHz * random(1.15, 1.45), baseHz * random(1.1, 1.4), baseHz]
  const carrier = renderTone(durationSec, interpolatePoints(contourHz, durationSec))
  const modulated = carrier.map((sample, index) => sample * modulator[index])

  return applyEnvelope(modulated, interpolatePoints([0, 1, 0], durationSec))
}

const renderRustle = (random: Random): Audio =>
  renderNoiseBurst([random(1800, 3500), 5500], 0.006, random(0.03, 0.09), random)

export const renderWind = (durationSec: number, random: Random): Audio => {
  const getSlowLfoValue = createRandomLfo(durationSec, 3.7, random)
  const getFastLfoValue = createRandomLfo(durationSec, 0.8, random)
  const getWindSpeed: Curve = time => 0.8 * getSlowLfoValue(time) + 0.2 * getFastLfoValue(time)

  const applyGusts = (loop: Audio, depthDb: number): Audio =>
    applyEnvelope(loop, time => toGain(depthDb * getWindSpeed(time)))

  // Higher bands have a larger `depthDb`, so the spectral centroid rises with the wind speed.
  return mixLayers(
    [applyGusts(renderBandNoise(durationSec, [70, 300], random), 1.5), -4],
    [applyGusts(renderBandNoise(durationSec, [380, 750], random), 5), 0],
    [applyGusts(renderBandNoise(durationSec, [900, 1700], random), 9), -7],
    [applyGusts(scatterEvents(durationSec, {rateHz: 0.4, spreadDb: 6, jitter: 1}, renderAeolianTone, random), 6), -5],
    [applyGusts(scatterEvents(durationSec, {rateHz: 90, spreadDb: 18}, renderRustle, random), 12), -16]
  )
}
