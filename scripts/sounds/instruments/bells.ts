import {createModalInstrument} from './createModalInstrument'

export const chime = createModalInstrument({
  ratios: [1, 2.76, 5.41, 8.94],
  gains: [1, 0.5, 0.22, 0.08],
  decaysSec: [5.5, 3, 1.3, 0.5],
  attackSec: 0.0015,
  transientGain: 0.05
})

// Asymmetry splits each mode into two close frequencies, which causes slow amplitude beating.
export const singingBowl = createModalInstrument({
  ratios: [1, 1.004, 2.77, 2.777, 5.18, 5.19, 8.16],
  gains: [1, 0.4, 0.45, 0.25, 0.12, 0.07, 0.03],
  decaysSec: [10, 10, 6.5, 6.5, 3.5, 3.5, 1.5],
  attackSec: 0.008,
  transientGain: 0.03
})

// The hum, prime, tierce, quint and nominal partials of a tuned bell, then three upper partials.
export const towerBell = createModalInstrument({
  ratios: [0.5, 1, 1.2, 1.5, 2, 3, 4.15, 5.43],
  gains: [0.2, 0.6, 0.5, 0.14, 1, 0.5, 0.3, 0.14],
  decaysSec: [4.5, 3.4, 2.8, 2.4, 2.3, 1.3, 0.8, 0.45],
  attackSec: 0.0015,
  transientGain: 0.3
})

export const clockBell = createModalInstrument({
  ratios: [1, 1.007, 2.41, 4.18, 6.3],
  gains: [1, 0.5, 0.7, 0.35, 0.15],
  decaysSec: [1.7, 1.7, 1, 0.5, 0.25],
  attackSec: 0.0006,
  transientGain: 0.7
})

// The main overtones of a steel pan are tuned close to ratios 2 and 3.
export const steelPan = createModalInstrument({
  ratios: [1, 2, 2.012, 3.01, 4.03, 5.4],
  gains: [1, 0.6, 0.3, 0.3, 0.12, 0.06],
  decaysSec: [1.4, 1.2, 1.2, 0.7, 0.4, 0.15],
  attackSec: 0.006,
  transientGain: 0.12
})
