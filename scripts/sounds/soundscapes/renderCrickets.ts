import {range} from 'd3-array'

import {modulateLevel} from './modulateLevel'
import {scatterEvents} from './scatterEvents'
import {addReverb} from '../dsp/addReverb'
import {applyEnvelope, type Audio} from '../dsp/audio'
import type {Random} from '../dsp/createRandom'
import {interpolatePoints} from '../dsp/curves'
import {type Layer, mixLayers} from '../dsp/mixing'
import {renderBandNoise} from '../dsp/noise'
import {renderTone} from '../dsp/renderTone'

interface Species {
  carrierHz: number
  pulsesPerChirp: number
  pulseSec: number
  chirpRateHz: number
}

const FIELD_CRICKET: Species = {carrierHz: 4300, pulsesPerChirp: 4, pulseSec: 0.034, chirpRateHz: 1.8}
const TREE_CRICKET: Species = {carrierHz: 2700, pulsesPerChirp: 8, pulseSec: 0.02, chirpRateHz: 2.1}

// The carrier frequency falls by this fraction during each pulse.
const PULSE_SWEEP_FRACTION = 0.04

const renderCricket = (durationSec: number, species: Species, random: Random): Audio => {
  const {carrierHz, pulsesPerChirp, pulseSec, chirpRateHz} = species
  const detunedHz = carrierHz * random(0.9, 1.1)
  const getPulseGain = interpolatePoints([0, 1, 0.7, 0, 0], pulseSec)

  const renderChirp = (): Audio => {
    const chirpSec = Math.round(pulsesPerChirp - random(0, 0.8)) * pulseSec
    const carrier = renderTone(chirpSec, time => detunedHz * (1 - PULSE_SWEEP_FRACTION * ((time / pulseSec) % 1)))

    return applyEnvelope(carrier, time => getPulseGain(time % pulseSec))
  }

  // A random `offsetSec` keeps the crickets from being in phase at the seam.
  const distribution = {
    rateHz: chirpRateHz * random(0.7, 1.3),
    spreadDb: 3,
    jitter: 0.2,
    offsetSec: random(0, durationSec)
  }

  const chirps = scatterEvents(durationSec, distribution, renderChirp, random)

  return modulateLevel(chirps, {depthDb: 6, intervalSec: random(2.5, 5)}, random)
}

export const renderCrickets = (durationSec: number, random: Random): Audio => {
  const renderGroup = (species: Species, cricketCount: number): Audio =>
    mixLayers(...range(cricketCount).map((): Layer => [renderCricket(durationSec, species, random), random(-6, 0)]))

  const distantCrickets = mixLayers([renderGroup(TREE_CRICKET, 9), 0], [renderGroup(FIELD_CRICKET, 7), -5])
  const nearCrickets = renderGroup(FIELD_CRICKET, 3)
  const lowNoise = renderBandNoise(durationSec, [120, 800], random)

  return mixLayers(
    [addReverb(nearCrickets, {decaySec: 0.6, wetDb: -12}), -2],
    [addReverb(distantCrickets, {decaySec: 1.4, wetDb: 0}), 0],
    [modulateLevel(lowNoise, {depthDb: 2, intervalSec: 5}, random), -4]
  )
}
