import {maxIndex, sum} from 'd3-array'

import {FRAME_SEC} from './createBandMeter'
import type {FrameInRoom} from './SoundFrame'

export const MAX_SNORE_SEC = 3

const MIN_SNORE_SEC = 0.2
const MIN_BAND_SHARE = 0.8
const STRIKE_FRAMES = 2
const STRIKE_FIRST_HALF_SHARE = 0.75

/** How long an even sound of the same weight would last. Clicks and knocks come out short, however many there are. */
const sustainedSec = (powers: number[]): number => (FRAME_SEC * sum(powers) ** 2) / sum(powers, power => power ** 2)

/** A thud or a struck note is loudest at once and then dies away, whereas a breath swells. */
const isStruck = (powers: number[]): boolean =>
  maxIndex(powers) <= STRIKE_FRAMES && sum(powers.slice(0, powers.length / 2)) > STRIKE_FIRST_HALF_SHARE * sum(powers)

/** Judges what a burst adds to the room, so that a fan's hiss or a fridge's hum counts neither for nor against it. */
export const isSnoreLike = (burst: FrameInRoom[], isOnsetHeard: boolean): boolean => {
  const bandPowers = burst.map(({bandPower, floor}) => bandPower - floor.bandPower)
  const totalPowers = burst.map(({totalPower, floor}) => totalPower - floor.totalPower)

  return (
    burst.length * FRAME_SEC <= MAX_SNORE_SEC &&
    sustainedSec(bandPowers) >= MIN_SNORE_SEC &&
    sum(bandPowers) >= MIN_BAND_SHARE * sum(totalPowers) &&
    !(isOnsetHeard && isStruck(bandPowers))
  )
}
