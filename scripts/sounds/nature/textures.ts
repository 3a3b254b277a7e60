import {range} from 'd3-array'

import {type Audio, shape, silence, toSeconds} from '../signal/audio'
import type {Random} from '../signal/createRandom'
import {drift} from '../signal/curves'
import {toGain} from '../signal/decibels'
import {mixInto} from '../signal/mixing'

interface Timing {
  perSec: number
  /** Levels spread evenly over this range. Its top is fixed, so no one event stands out and marks the loop. */
  spreadDb: number
  /** How far an event may stray from an even pace, in gaps. Without it, events fall anywhere. */
  stray?: number
  /** Where that pace begins. */
  startSec?: number
}

/** A loop of many events, each made afresh. */
export const scatter = (
  seconds: number,
  timing: Timing,
  makeEvent: (random: Random) => Audio,
  random: Random
): Audio => {
  const loop = silence(seconds)
  const count = Math.round(seconds * timing.perSec)

  for (const index of range(count)) {
    const atSec = (timing.startSec ?? 0) + ((index + random(0, timing.stray ?? count)) * seconds) / count

    mixInto(loop, makeEvent(random), atSec, toGain(random(-timing.spreadDb, 0)))
  }

  return loop
}

/** Lets a loop's level wander by up to `depthDb` either way. */
export const waver = (loop: Audio, {depthDb, turnSec}: {depthDb: number; turnSec: number}, random: Random): Audio => {
  const driftAt = drift(toSeconds(loop.length), turnSec, random)

  return shape(loop, time => toGain(depthDb * driftAt(time)))
}
