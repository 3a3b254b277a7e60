import {range} from 'd3-array'

import {scatter, waver} from './textures'
import {addRoom} from '../signal/addRoom'
import {type Audio, silence} from '../signal/audio'
import type {Random} from '../signal/createRandom'
import {blend, mixInto} from '../signal/mixing'
import {noiseBand, noiseBurst} from '../signal/noise'

const SPLINTER_SEC = 0.35

const crackle = (random: Random): Audio =>
  noiseBurst([random(1000, 3000), random(3500, 7000)], 0.0002, random(0.003, 0.014), random)

const pop = (random: Random): Audio => {
  const hz = random(500, 1300)

  return noiseBurst([hz, 1.8 * hz], 0.0004, random(0.025, 0.06), random)
}

/** Wood splits in a quick run of crackles. */
const splinter = (random: Random): Audio => {
  const run = silence(SPLINTER_SEC)
  const spanSec = random(0.2, 0.9) * SPLINTER_SEC

  range(random(4, 12)).forEach(() => mixInto(run, crackle(random), random(0, spanSec), random(0.2, 1)))

  return run
}

export const fire = (seconds: number, random: Random): Audio => {
  const mix = blend(
    [waver(noiseBand(seconds, [70, 280], random), {depthDb: 1.5, turnSec: 0.11}, random), -1],
    [waver(noiseBand(seconds, [350, 1000], random), {depthDb: 3, turnSec: 0.16}, random), -4],
    [waver(noiseBand(seconds, [2500, 6000], random), {depthDb: 5, turnSec: 1.3}, random), -20],
    [scatter(seconds, {perSec: 42, spreadDb: 26}, crackle, random), -8],
    [scatter(seconds, {perSec: 1.8, spreadDb: 10}, splinter, random), -10],
    [scatter(seconds, {perSec: 2.2, spreadDb: 12}, pop, random), -11]
  )

  return addRoom(mix, {decaySec: 0.35, wetDb: -12})
}
