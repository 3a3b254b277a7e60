import {range} from 'd3-array'

import {damped} from './damped'
import type {Instrument} from './Instrument'
import {struck} from './struck'

interface StringBuild {
  /** Where it is plucked or hit, as a share of its length. Harmonics with a node there stay silent. */
  touchPoint: number
  /** The higher, the duller. */
  rolloff: number
  /** A stiff string's overtones run sharp. */
  stiffness: number
  decaySec: number
  /** The level of the slightly detuned vibration that outlasts the first. */
  aftersound: number
  knock: number
}

const HARMONICS = range(1, 17)
const AFTERSOUND_DETUNE = 1.0004
const AFTERSOUND_STRETCH = 3

const stringed = ({touchPoint, rolloff, stiffness, decaySec, aftersound, knock}: StringBuild): Instrument => {
  const excitation = (harmonic: number): number => Math.sin(Math.PI * harmonic * touchPoint) / harmonic ** rolloff

  const ratios = HARMONICS.map(harmonic => harmonic * Math.sqrt(1 + stiffness * (harmonic ** 2 - 1)))
  const levels = HARMONICS.map(harmonic => excitation(harmonic) / excitation(1))
  const decaysSec = HARMONICS.map(harmonic => decaySec / harmonic ** 0.75)

  return struck({
    ratios: ratios.flatMap(ratio => [ratio, ratio * AFTERSOUND_DETUNE]),
    levels: levels.flatMap(level => [level, level * aftersound]),
    decaysSec: decaysSec.flatMap(decay => [decay, decay * AFTERSOUND_STRETCH]),
    attackSec: 0.003,
    knock
  })
}

const PIANO = {touchPoint: 1 / 8, stiffness: 0.0007, decaySec: 2.2, aftersound: 0.45}

export const harp = stringed({
  touchPoint: 0.36,
  rolloff: 1.7,
  stiffness: 0.00005,
  decaySec: 1.9,
  aftersound: 0.25,
  knock: 0.03
})

export const softPiano = damped(stringed({...PIANO, decaySec: 3.4, rolloff: 2.3, knock: 0.07}), 0.9)

export const brightPiano = damped(stringed({...PIANO, rolloff: 1.75, knock: 0.16}), 0.12)

export const guitar = damped(
  stringed({touchPoint: 0.18, rolloff: 1.5, stiffness: 0.00003, decaySec: 1.5, aftersound: 0.35, knock: 0.14}),
  0.5
)

export const synthPluck = damped(
  stringed({touchPoint: 0.5, rolloff: 1, stiffness: 0, decaySec: 0.5, aftersound: 0.3, knock: 0}),
  0.1
)
