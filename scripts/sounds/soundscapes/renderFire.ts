import {range} from 'd3-array'

import {modulateLevel} from './modulateLevel'
import {scatterEvents} from './scatterEvents'
import {addReverb} from '../dsp/addReverb'
import {type Audio, createSilence} from '../dsp/audio'
import type {Random} from '../dsp/createRandom'
import {addToLoop, mixLayers} from '../dsp/mixing'
import {renderBandNoise, renderNoiseBurst} from '../dsp/noise'

const CLUSTER_SEC = 0.35

const renderCrackle = (random: Random): Audio =>
  renderNoiseBurst([random(1000, 3000), random(3500, 7000)], 0.0002, random(0.003, 0.014), random)

const renderPop = (random: Random): Audio => {
  const lowHz = random(500, 1300)

  return renderNoiseBurst([lowHz, 1.8 * lowHz], 0.0004, random(0.025, 0.06), random)
}

const renderCrackleCluster = (random: Random): Audio => {
  const cluster = createSilence(CLUSTER_SEC)
  const spanSec = random(0.2, 0.9) * CLUSTER_SEC

  range(random(4, 12)).forEach(() => addToLoop(cluster, renderCrackle(random), random(0, spanSec), random(0.2, 1)))

  return cluster
}

/** Three modulated noise bands for the flames, and three event layers for the wood. */
export const renderFire = (durationSec: number, random: Random): Audio => {
  const mix = mixLayers(
    [modulateLevel(renderBandNoise(durationSec, [70, 280], random), {depthDb: 1.5, intervalSec: 0.11}, random), -1],
    [modulateLevel(renderBandNoise(durationSec, [350, 1000], random), {depthDb: 3, intervalSec: 0.16}, random), -4],
    [modulateLevel(renderBandNoise(durationSec, [2500, 6000], random), {depthDb: 5, intervalSec: 1.3}, random), -20],
    [scatterEvents(durationSec, {rateHz: 42, spreadDb: 26}, renderCrackle, random), -8],
    [scatterEvents(durationSec, {rateHz: 1.8, spreadDb: 10}, renderCrackleCluster, random), -10],
    [scatterEvents(durationSec, {rateHz: 2.2, spreadDb: 12}, renderPop, random), -11]
  )

  return addReverb(mix, {decaySec: 0.35, wetDb: -12})
}
