import {range} from 'd3-array'

import {type Cue, recordTake} from './recordTake'
import {HALL} from './rooms'
import {type Audio, FULL_TURN, shape} from '../signal/audio'
import type {Random} from '../signal/createRandom'
import {ease, glide} from '../signal/curves'
import {toGain} from '../signal/decibels'
import {tone} from '../signal/tone'

interface Syllable {
  /** The pitches that it slides through. */
  hz: number[]
  seconds: number
  restSec: number
  /** The depth of a fast warble, as a share of the pitch. */
  warble?: number
}

interface Bird {
  compose: (random: Random) => Syllable[]
  levelDb: number
  entriesSec: number[]
}

const WARBLE_HZ = 42
const WHISTLE_HARMONICS = [1, 0.07, 0.02]

/** Fluted slides, never the same twice, and a high twitter to finish. */
const blackbird = (random: Random): Syllable[] => [
  ...range(5).map(index => {
    const centreHz = random(1600, 2600)

    return {
      hz: range(3).map(() => centreHz * random(0.85, 1.18)),
      seconds: random(0.12, 0.28),
      restSec: random(0.02, 0.07),
      warble: index === 3 ? 0.05 : 0.004
    }
  }),
  ...range(3).map(() => ({hz: [random(3000, 3600), random(4200, 4800), 3200], seconds: 0.055, restSec: 0.025}))
]

/** A falling, quickening trill with a flourish. */
const chaffinch = (): Syllable[] => [
  ...range(13).map(index => ({
    hz: [5000 - 120 * index, 3500 - 90 * index],
    seconds: 0.05,
    restSec: 0.05 - 0.002 * index
  })),
  {hz: [2600, 4400, 3600, 2300], seconds: 0.22, restSec: 0, warble: 0.03}
]

const greatTit = (): Syllable[] =>
  range(4).flatMap(() => [
    {hz: [4000, 4400, 4300], seconds: 0.09, restSec: 0.04},
    {hz: [3300, 3150], seconds: 0.13, restSec: 0.1}
  ])

const cuckoo = (): Syllable[] => [
  {hz: [680, 740, 710], seconds: 0.17, restSec: 0.16},
  {hz: [580, 590, 570], seconds: 0.3, restSec: 0}
]

const BIRDS: Bird[] = [
  {compose: blackbird, levelDb: 0, entriesSec: [0, 3, 6.3, 9.1]},
  {compose: blackbird, levelDb: -14, entriesSec: [1.4, 4.9, 7.6]},
  {compose: chaffinch, levelDb: -5, entriesSec: [1.6, 7.8]},
  {compose: greatTit, levelDb: -8, entriesSec: [4.7, 9.5]},
  {compose: cuckoo, levelDb: -11, entriesSec: [2.2, 3.5, 4.8, 8.3]}
]

const whistle = ({hz, seconds, warble = 0}: Syllable, detune: number): Audio => {
  const hzAt = glide(hz, seconds)

  return shape(
    tone(seconds, time => hzAt(time) * (detune + warble * Math.sin(FULL_TURN * WARBLE_HZ * time)), WHISTLE_HARMONICS),
    time => ease(time / (0.2 * seconds)) * ease((seconds - time) / (0.45 * seconds))
  )
}

const sing = ({compose, levelDb}: Bird, entrySec: number, random: Random): Cue[] => {
  let nextSec = entrySec

  return compose(random).map(syllable => {
    const atSec = nextSec

    nextSec += syllable.seconds + syllable.restSec

    return {sound: whistle(syllable, random(0.99, 1.01)), atSec, gain: toGain(levelDb + random(-4, 0))}
  })
}

export const dawnChorus = (random: Random): Audio =>
  recordTake(
    BIRDS.flatMap(bird => bird.entriesSec.flatMap(entrySec => sing(bird, entrySec, random))),
    {seconds: 11, fadeSec: 0.15, room: HALL}
  )
