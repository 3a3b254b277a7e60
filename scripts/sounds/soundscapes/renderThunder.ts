import {modulateLevel} from './modulateLevel'
import {renderRain} from './renderRain'
import {scatterEvents} from './scatterEvents'
import {applyEnvelope, type Audio} from '../dsp/audio'
import type {Random} from '../dsp/createRandom'
import {createEnvelope} from '../dsp/curves'
import {createLowpass, filterLoop} from '../dsp/filters'
import {mixLayers} from '../dsp/mixing'
import {renderBandNoise, renderNoiseBurst} from '../dsp/noise'

const ROLL_SEC = 36
const ROLL_CUTOFF_HZ = 1000
const RAIN_CUTOFF_HZ = 3200

// The roll grid starts this long before the seam, so that a short preview includes a thunder roll.
const GRID_ADVANCE_SEC = 5

const renderThunderclap = (random: Random): Audio =>
  renderNoiseBurst([120, random(350, 950)], random(0.02, 0.1), random(0.5, 1.4), random)

/** Overlapping claps and low noise under one envelope. The low-pass filter models air absorption. */
const renderThunderRoll = (random: Random): Audio => {
  const attackSec = random(1, 2.6)
  const claps = scatterEvents(ROLL_SEC, {rateHz: 9, spreadDb: 14, jitter: 3}, renderThunderclap, random)
  const lowNoise = modulateLevel(renderBandNoise(ROLL_SEC, [45, 150], random), {depthDb: 4, intervalSec: 0.3}, random)
  const roll = applyEnvelope(mixLayers([claps, 0], [lowNoise, -3]), createEnvelope(attackSec, ROLL_SEC - attackSec))

  return roll.map(createLowpass(ROLL_CUTOFF_HZ))
}

/** Thunder over low-passed rain. The rolls' duration and interval are outside the snore detector's ranges. */
export const renderThunder = (durationSec: number, random: Random): Audio => {
  const rollDistribution = {rateHz: 1 / 18, spreadDb: 3, jitter: 0.7, offsetSec: durationSec - GRID_ADVANCE_SEC}

  return mixLayers(
    [filterLoop(renderRain(durationSec, random), createLowpass(RAIN_CUTOFF_HZ)), 0],
    [scatterEvents(durationSec, rollDistribution, renderThunderRoll, random), 1]
  )
}
