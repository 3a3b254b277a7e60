import {range} from 'd3-array'

import {bubble} from './bubble'
import {scatter, waver} from './textures'
import {type Audio, shape, silence} from '../signal/audio'
import type {Random} from '../signal/createRandom'
import {swell} from '../signal/curves'
import {blend, mixInto} from '../signal/mixing'
import {noiseBand, noiseBurst} from '../signal/noise'

const WAVE_SEC = 23
const BREAKS_PER_WAVE = 9

// The first wave is already on its way, so that a preview does not open on a lull.
const HEAD_START_SEC = 4

/** The water rises, breaks piece by piece along the shore, and drains away as foam. */
const wave = (random: Random): Audio => {
  const crestSec = random(1.8, 3.2)
  const peakingAt = (audio: Audio, atSec: number): Audio => shape(audio, swell(atSec, WAVE_SEC - atSec))
  const surf = silence(WAVE_SEC)

  range(BREAKS_PER_WAVE).forEach(() => {
    const crash = noiseBurst([random(350, 700), random(1200, 3000)], random(0.3, 0.9), random(7, 12), random)

    mixInto(surf, crash, crestSec + random(-1, 1.4), random(0.4, 1))
  })

  const wash = waver(noiseBand(WAVE_SEC, [1800, 5500], random), {depthDb: 2, turnSec: 0.2}, random)
  const foam = scatter(WAVE_SEC, {perSec: 260, spreadDb: 24}, bubble([1600, 6000]), random)

  return blend(
    [peakingAt(noiseBand(WAVE_SEC, [180, 950], random), crestSec), -3],
    [waver(surf, {depthDb: 1.5, turnSec: 0.09}, random), 0],
    [peakingAt(wash, crestSec + 2.4), -9],
    [peakingAt(foam, crestSec + 3.4), -15]
  )
}

const farWave = (random: Random): Audio => noiseBurst([250, random(800, 1400)], random(1.5, 3), random(8, 12), random)

export const ocean = (seconds: number, random: Random): Audio =>
  blend(
    [
      scatter(seconds, {perSec: 1 / 9.5, spreadDb: 4, stray: 0.45, startSec: seconds - HEAD_START_SEC}, wave, random),
      0
    ],
    [scatter(seconds, {perSec: 0.4, spreadDb: 6, stray: 1}, farWave, random), -7],
    [noiseBand(seconds, [700, 3500], random), -17],
    [noiseBand(seconds, [60, 260], random), -12]
  )
