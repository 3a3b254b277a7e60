import {rain} from './rain'
import {scatter, waver} from './textures'
import {type Audio, shape} from '../signal/audio'
import type {Random} from '../signal/createRandom'
import {swell} from '../signal/curves'
import {filterLoop, lowpass} from '../signal/filters'
import {blend} from '../signal/mixing'
import {noiseBand, noiseBurst} from '../signal/noise'

const ROLL_SEC = 36
const DISTANCE_CUTOFF_HZ = 1000
const WINDOW_CUTOFF_HZ = 3200

// Brings the first roll forward, so that a preview reaches it.
const HEAD_START_SEC = 5

const clap = (random: Random): Audio => noiseBurst([120, random(350, 950)], random(0.02, 0.1), random(0.5, 1.4), random)

/** Each stretch of the bolt is heard at its own delay, so from afar the claps run into one long roll. */
const roll = (random: Random): Audio => {
  const riseSec = random(1, 2.6)
  const claps = scatter(ROLL_SEC, {perSec: 9, spreadDb: 14, stray: 3}, clap, random)
  const rumble = waver(noiseBand(ROLL_SEC, [45, 150], random), {depthDb: 4, turnSec: 0.3}, random)

  return shape(blend([claps, 0], [rumble, -3]), swell(riseSec, ROLL_SEC - riseSec)).map(lowpass(DISTANCE_CUTOFF_HZ))
}

/** Rain behind a window. The rolls are alike in level, and much longer and further apart than breaths. */
export const thunder = (seconds: number, random: Random): Audio =>
  blend(
    [filterLoop(rain(seconds, random), lowpass(WINDOW_CUTOFF_HZ)), 0],
    [scatter(seconds, {perSec: 1 / 18, spreadDb: 3, stray: 0.7, startSec: seconds - HEAD_START_SEC}, roll, random), 1]
  )
