import {range} from 'd3-array'

import {scatter, waver} from './textures'
import {addRoom} from '../signal/addRoom'
import {type Audio, shape} from '../signal/audio'
import type {Random} from '../signal/createRandom'
import {glide} from '../signal/curves'
import {blend, type Layer} from '../signal/mixing'
import {noiseBand} from '../signal/noise'
import {tone} from '../signal/tone'

interface Species {
  hz: number
  strokes: number
  strokeSec: number
  chirpsPerSec: number
}

const FIELD_CRICKET: Species = {hz: 4300, strokes: 4, strokeSec: 0.034, chirpsPerSec: 1.8}
const TREE_CRICKET: Species = {hz: 2700, strokes: 8, strokeSec: 0.02, chirpsPerSec: 2.1}

// The wing slows through each stroke, and the pitch sags with it.
const STROKE_SAG = 0.04

const cricket = (seconds: number, {hz, strokes, strokeSec, chirpsPerSec}: Species, random: Random): Audio => {
  const ownHz = hz * random(0.9, 1.1)
  const strokeAt = glide([0, 1, 0.7, 0, 0], strokeSec)

  const chirp = (): Audio => {
    const chirpSec = Math.round(strokes - random(0, 0.8)) * strokeSec
    const wings = tone(chirpSec, time => ownHz * (1 - STROKE_SAG * ((time / strokeSec) % 1)))

    return shape(wings, time => strokeAt(time % strokeSec))
  }

  // Each starts at a time of its own, or all would chirp together at the seam.
  const timing = {perSec: chirpsPerSec * random(0.7, 1.3), spreadDb: 3, stray: 0.2, startSec: random(0, seconds)}

  return waver(scatter(seconds, timing, chirp, random), {depthDb: 6, turnSec: random(2.5, 5)}, random)
}

export const crickets = (seconds: number, random: Random): Audio => {
  const choir = (species: Species, size: number): Audio =>
    blend(...range(size).map((): Layer => [cricket(seconds, species, random), random(-6, 0)]))

  const farField = blend([choir(TREE_CRICKET, 9), 0], [choir(FIELD_CRICKET, 7), -5])

  return blend(
    [addRoom(choir(FIELD_CRICKET, 3), {decaySec: 0.6, wetDb: -12}), -2],
    [addRoom(farField, {decaySec: 1.4, wetDb: 0}), 0],
    [waver(noiseBand(seconds, [120, 800], random), {depthDb: 2, turnSec: 5}, random), -4]
  )
}
