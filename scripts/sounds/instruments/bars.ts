import {damped} from './damped'
import type {Instrument} from './Instrument'
import {struck} from './struck'
import {FULL_TURN, shape} from '../signal/audio'

const TREMOLO_HZ = 4.6
const TREMOLO_DEPTH = 0.25

export const softMarimba = struck({
  ratios: [1, 4, 10],
  levels: [1, 0.24, 0.05],
  decaysSec: [2, 0.55, 0.15],
  attackSec: 0.004,
  knock: 0.08
})

export const hardMarimba = struck({
  ratios: [1, 4, 10],
  levels: [1, 0.55, 0.2],
  decaysSec: [1.2, 0.4, 0.12],
  attackSec: 0.0015,
  knock: 0.2
})

const vibraphoneBar = damped(
  struck({ratios: [1, 4, 10], levels: [1, 0.25, 0.05], decaysSec: [6, 1.5, 0.35], attackSec: 0.003, knock: 0.04}),
  0.6
)

export const vibraphone: Instrument = (hz, heldSec, random) =>
  shape(vibraphoneBar(hz, heldSec, random), time => 1 + TREMOLO_DEPTH * Math.cos(FULL_TURN * TREMOLO_HZ * time))

// A tine is fixed at one end, which puts its first overtone near 6.27. The box under it adds the octave.
export const musicBox = struck({
  ratios: [1, 2, 3, 6.27],
  levels: [1, 0.14, 0.05, 0.3],
  decaysSec: [3, 1.4, 0.7, 0.5],
  attackSec: 0.001,
  knock: 0.08
})

export const kalimba = struck({
  ratios: [1, 2, 5.9, 14.2],
  levels: [1, 0.09, 0.35, 0.08],
  decaysSec: [1.9, 0.7, 0.2, 0.06],
  attackSec: 0.002,
  knock: 0.18
})
