import {modulateLevel} from './modulateLevel'
import {scatterEvents} from './scatterEvents'
import {addReverb} from '../dsp/addReverb'
import {type Audio, createSilence} from '../dsp/audio'
import type {Random} from '../dsp/createRandom'
import {createBandpass, filterLoop} from '../dsp/filters'
import {addToLoop, mixLayers} from '../dsp/mixing'
import {renderBandNoise, renderGaussianNoise, renderNoiseBurst} from '../dsp/noise'
import {woodblock} from '../instruments/percussion'

// Below the snore detector's minimum breathing interval.
const JOINT_INTERVAL_SEC = 1.4

// Two axles at the end of one carriage, then two at the start of the next.
const AXLE_IMPACTS = [
  {startSec: 0.2, lowHz: 560, gain: 0.75},
  {startSec: 0.33, lowHz: 430, gain: 1},
  {startSec: 0.62, lowHz: 520, gain: 0.55},
  {startSec: 0.75, lowHz: 400, gain: 0.8}
]

const renderRailJoint = (random: Random): Audio => {
  const impacts = createSilence(JOINT_INTERVAL_SEC)

  for (const {startSec, lowHz, gain} of AXLE_IMPACTS) {
    addToLoop(impacts, renderNoiseBurst([lowHz, 2 * lowHz], 0.003, 0.17, random), startSec, gain * random(0.8, 1))
    addToLoop(impacts, renderNoiseBurst([110, 240], 0.005, 0.14, random), startSec, gain)
  }

  return impacts
}

const renderRattle = (random: Random): Audio => woodblock.renderNote(random(1300, 2600), 0, random)

export const renderTrain = (durationSec: number, random: Random): Audio => {
  const railResonance = filterLoop(renderGaussianNoise(durationSec, random), createBandpass(760, 14))
  const jointDistribution = {rateHz: 1 / JOINT_INTERVAL_SEC, spreadDb: 3.5, jitter: 0.025}

  const mix = mixLayers(
    [renderBandNoise(durationSec, [55, 220], random), 0],
    [modulateLevel(renderBandNoise(durationSec, [300, 1200], random), {depthDb: 1.5, intervalSec: 3}, random), -3],
    [modulateLevel(railResonance, {depthDb: 5, intervalSec: 4}, random), -15],
    [scatterEvents(durationSec, jointDistribution, renderRailJoint, random), -1],
    [scatterEvents(durationSec, {rateHz: 4, spreadDb: 14}, renderRattle, random), -23]
  )

  return addReverb(mix, {decaySec: 0.4, wetDb: -10})
}
