import {createBubbleRenderer} from './createBubbleRenderer'
import {modulateLevel} from './modulateLevel'
import {scatterEvents} from './scatterEvents'
import {addReverb} from '../dsp/addReverb'
import {applyEnvelope, type Audio} from '../dsp/audio'
import type {Random} from '../dsp/createRandom'
import {interpolatePoints} from '../dsp/curves'
import {mixLayers} from '../dsp/mixing'
import {renderBandNoise} from '../dsp/noise'

const renderBubbleCluster = (random: Random): Audio => {
  const durationSec = random(0.25, 0.6)
  const lowHz = random(400, 1000)
  const renderBubble = createBubbleRenderer([lowHz, 1.7 * lowHz])
  const bubbles = scatterEvents(durationSec, {rateHz: 30, spreadDb: 10}, renderBubble, random)

  return applyEnvelope(bubbles, interpolatePoints([0, 1, 0], durationSec))
}

/** Bubbles in three frequency bands, over two noise bands. */
export const renderStream = (durationSec: number, random: Random): Audio => {
  const midBubbles = scatterEvents(durationSec, {rateHz: 170, spreadDb: 24}, createBubbleRenderer([700, 2800]), random)

  const mix = mixLayers(
    [modulateLevel(midBubbles, {depthDb: 4, intervalSec: 0.17}, random), 0],
    [scatterEvents(durationSec, {rateHz: 4, spreadDb: 9, jitter: 2}, renderBubbleCluster, random), -4],
    [scatterEvents(durationSec, {rateHz: 320, spreadDb: 22}, createBubbleRenderer([2400, 6000]), random), -9],
    [modulateLevel(renderBandNoise(durationSec, [500, 3500], random), {depthDb: 2, intervalSec: 0.12}, random), -5],
    [renderBandNoise(durationSec, [120, 500], random), -11]
  )

  return addReverb(mix, {decaySec: 0.7, wetDb: -12})
}
