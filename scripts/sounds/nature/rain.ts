import {bubble} from './bubble'
import {scatter, waver} from './textures'
import {addRoom} from '../signal/addRoom'
import type {Audio} from '../signal/audio'
import type {Random} from '../signal/createRandom'
import {blend} from '../signal/mixing'
import {noiseBand, noiseBurst} from '../signal/noise'

const fineDrop = (random: Random): Audio => {
  const hz = random(1200, 4200)

  return noiseBurst([hz, 1.6 * hz], 0.0004, random(0.005, 0.016), random)
}

const dropOnLeaf = (random: Random): Audio => {
  const hz = random(600, 2000)

  return noiseBurst([hz, 1.4 * hz], 0.0008, random(0.02, 0.05), random)
}

/** A far hiss, fine drops nearer, fat ones on leaves, and a few in a puddle. */
export const rain = (seconds: number, random: Random): Audio => {
  const hiss = noiseBand(seconds, [350, 2600], random)
  const patter = scatter(seconds, {perSec: 380, spreadDb: 26}, fineDrop, random)

  const mix = blend(
    [waver(hiss, {depthDb: 1.2, turnSec: 4}, random), -1],
    [noiseBand(seconds, [90, 400], random), -10],
    [waver(patter, {depthDb: 1.5, turnSec: 2.5}, random), 0],
    [scatter(seconds, {perSec: 26, spreadDb: 18}, dropOnLeaf, random), -5],
    [scatter(seconds, {perSec: 6, spreadDb: 14}, bubble([1200, 3600]), random), -15]
  )

  return addRoom(mix, {decaySec: 0.6, wetDb: -10})
}
