import {bubble} from './bubble'
import {scatter, waver} from './textures'
import {addRoom} from '../signal/addRoom'
import {type Audio, shape} from '../signal/audio'
import type {Random} from '../signal/createRandom'
import {glide} from '../signal/curves'
import {blend} from '../signal/mixing'
import {noiseBand} from '../signal/noise'

/** Water folds over a stone and lets go a cluster of bubbles of about one size. */
const gurgle = (random: Random): Audio => {
  const seconds = random(0.25, 0.6)
  const hz = random(400, 1000)

  return shape(scatter(seconds, {perSec: 30, spreadDb: 10}, bubble([hz, 1.7 * hz]), random), glide([0, 1, 0], seconds))
}

export const stream = (seconds: number, random: Random): Audio => {
  const babble = scatter(seconds, {perSec: 170, spreadDb: 24}, bubble([700, 2800]), random)

  const mix = blend(
    [waver(babble, {depthDb: 4, turnSec: 0.17}, random), 0],
    [scatter(seconds, {perSec: 4, spreadDb: 9, stray: 2}, gurgle, random), -4],
    [scatter(seconds, {perSec: 320, spreadDb: 22}, bubble([2400, 6000]), random), -9],
    [waver(noiseBand(seconds, [500, 3500], random), {depthDb: 2, turnSec: 0.12}, random), -5],
    [noiseBand(seconds, [120, 500], random), -11]
  )

  return addRoom(mix, {decaySec: 0.7, wetDb: -12})
}
