import {scatter, waver} from './textures'
import {woodblock} from '../instruments/percussion'
import {addRoom} from '../signal/addRoom'
import {type Audio, silence} from '../signal/audio'
import type {Random} from '../signal/createRandom'
import {bandpass, filterLoop} from '../signal/filters'
import {blend, mixInto} from '../signal/mixing'
import {noise, noiseBand, noiseBurst} from '../signal/noise'

// Quicker than anyone breathes in their sleep.
const JOINT_EVERY_SEC = 1.4

// Two axles at the end of one carriage, then two at the start of the next.
const AXLES = [
  {atSec: 0.2, hz: 560, gain: 0.75},
  {atSec: 0.33, hz: 430, gain: 1},
  {atSec: 0.62, hz: 520, gain: 0.55},
  {atSec: 0.75, hz: 400, gain: 0.8}
]

const railJoint = (random: Random): Audio => {
  const clacks = silence(JOINT_EVERY_SEC)

  for (const {atSec, hz, gain} of AXLES) {
    mixInto(clacks, noiseBurst([hz, 2 * hz], 0.003, 0.17, random), atSec, gain * random(0.8, 1))
    mixInto(clacks, noiseBurst([110, 240], 0.005, 0.14, random), atSec, gain)
  }

  return clacks
}

const rattle = (random: Random): Audio => woodblock(random(1300, 2600), 0, random)

export const train = (seconds: number, random: Random): Audio => {
  const railSong = filterLoop(noise(seconds, random), bandpass(760, 14))

  const mix = blend(
    [noiseBand(seconds, [55, 220], random), 0],
    [waver(noiseBand(seconds, [300, 1200], random), {depthDb: 1.5, turnSec: 3}, random), -3],
    [waver(railSong, {depthDb: 5, turnSec: 4}, random), -15],
    [scatter(seconds, {perSec: 1 / JOINT_EVERY_SEC, spreadDb: 3.5, stray: 0.025}, railJoint, random), -1],
    [scatter(seconds, {perSec: 4, spreadDb: 14}, rattle, random), -23]
  )

  return addRoom(mix, {decaySec: 0.4, wetDb: -10})
}
