import {createBubbleRenderer} from './createBubbleRenderer'
import {modulateLevel} from './modulateLevel'
import {scatterEvents} from './scatterEvents'
import {addReverb} from '../dsp/addReverb'
import type {Audio} from '../dsp/audio'
import type {Random} from '../dsp/createRandom'
import {mixLayers} from '../dsp/mixing'
import {renderBandNoise, renderNoiseBurst} from '../dsp/noise'

const renderSmallDrop = (random: Random): Audio => {
  const lowHz = random(1200, 4200)

  return renderNoiseBurst([lowHz, 1.6 * lowHz], 0.0004, random(0.005, 0.016), random)
}

const renderLargeDrop = (random: Random): Audio => {
  const lowHz = random(600, 2000)

  return renderNoiseBurst([lowHz, 1.4 * lowHz], 0.0008, random(0.02, 0.05), random)
}

/** Two noise bands for distant rain, two sizes of drop, and bubbles for drops that hit water. */
export const renderRain = (durationSec: number, random: Random): Audio => {
  const midNoise = renderBandNoise(durationSec, [350, 2600], random)
  const smallDrops = scatterEvents(durationSec, {rateHz: 380, spreadDb: 26}, renderSmallDrop, random)

  const mix = mixLayers(
    [modulateLevel(midNoise, {depthDb: 1.2, intervalSec: 4}, random), -1],
    [renderBandNoise(durationSec, [90, 400], random), -10],
    [modulateLevel(smallDrops, {depthDb: 1.5, intervalSec: 2.5}, random), 0],
    [scatterEvents(durationSec, {rateHz: 26, spreadDb: 18}, renderLargeDrop, random), -5],
    [scatterEvents(durationSec, {rateHz: 6, spreadDb: 14}, createBubbleRenderer([1200, 3600]), random), -15]
  )

  return addReverb(mix, {decaySec: 0.6, wetDb: -10})
}
