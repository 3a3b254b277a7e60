import {range} from 'd3-array'

import type {Instrument} from './Instrument'
import {amplify, type Curve, FULL_TURN, shape} from '../signal/audio'
import {ease} from '../signal/curves'
import {toGain} from '../signal/decibels'
import {together} from '../signal/mixing'
import {noiseBand} from '../signal/noise'
import {tone} from '../signal/tone'

/** `scoop` (how flat a note starts) and `vibrato` are shares of the pitch. */
interface Voice {
  harmonics: number[]
  attackSec: number
  releaseSec: number
  scoop?: number
  vibrato?: number
  breath?: number
  /** A player eases off through a long note. */
  taperDbPerSec?: number
}

const VIBRATO_HZ = 5.2
const VIBRATO_ONSET_SEC = 0.45
const CHORUS_DETUNE = 1.006
const C5_TO_520_HZ = 520 / 523.25

const sustained =
  ({harmonics, attackSec, releaseSec, scoop = 0, vibrato = 0, breath = 0, taperDbPerSec = 0}: Voice): Instrument =>
  (hz, heldSec, random) => {
    const bendAt: Curve = time =>
      vibrato * ease(time / VIBRATO_ONSET_SEC) * Math.sin(FULL_TURN * VIBRATO_HZ * time) -
      scoop * Math.exp(-time / attackSec)

    const pitched = tone(heldSec, time => hz * (1 + bendAt(time)), harmonics)
    const air = amplify(noiseBand(heldSec, [hz, 3 * hz], random), breath)

    return shape(
      together(pitched, air),
      time => ease(time / attackSec) * toGain(-taperDbPerSec * time) * ease((heldSec - time) / releaseSec)
    )
  }

const sawtooth = sustained({
  harmonics: range(1, 13).map(harmonic => harmonic ** -1.2),
  attackSec: 0.008,
  releaseSec: 0.06,
  vibrato: 0.004
})

const square = sustained({
  harmonics: range(1, 16).map(harmonic => (harmonic % 2) / harmonic),
  attackSec: 0.006,
  releaseSec: 0.015
})

export const flute = sustained({
  harmonics: [1, 0.32, 0.14, 0.04, 0.02],
  attackSec: 0.05,
  releaseSec: 0.06,
  scoop: 0.008,
  vibrato: 0.006,
  breath: 0.07,
  taperDbPerSec: 5
})

export const bugle = sustained({
  harmonics: [0.75, 1, 0.8, 0.52, 0.33, 0.2, 0.11, 0.06, 0.03, 0.015],
  attackSec: 0.022,
  releaseSec: 0.06,
  scoop: 0.035,
  vibrato: 0.003,
  breath: 0.05,
  taperDbPerSec: 4
})

export const synthLead: Instrument = (hz, heldSec, random) =>
  together(sawtooth(hz, heldSec, random), amplify(sawtooth(hz * CHORUS_DETUNE, heldSec, random), 0.5))

/** Tuned a touch flat, so that its C5 is a 520 Hz square wave. */
export const buzzer: Instrument = (hz, heldSec, random) => square(hz * C5_TO_520_HZ, heldSec, random)
