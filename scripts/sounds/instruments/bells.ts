import {struck} from './struck'

export const chime = struck({
  ratios: [1, 2.76, 5.41, 8.94],
  levels: [1, 0.5, 0.22, 0.08],
  decaysSec: [5.5, 3, 1.3, 0.5],
  attackSec: 0.0015,
  knock: 0.05
})

// No bowl is quite round, so each partial is a close pair that beats slowly.
export const singingBowl = struck({
  ratios: [1, 1.004, 2.77, 2.777, 5.18, 5.19, 8.16],
  levels: [1, 0.4, 0.45, 0.25, 0.12, 0.07, 0.03],
  decaysSec: [10, 10, 6.5, 6.5, 3.5, 3.5, 1.5],
  attackSec: 0.008,
  knock: 0.03
})

// The founders' hum, prime, minor third, fifth and nominal, then three higher partials.
export const towerBell = struck({
  ratios: [0.5, 1, 1.2, 1.5, 2, 3, 4.15, 5.43],
  levels: [0.2, 0.6, 0.5, 0.14, 1, 0.5, 0.3, 0.14],
  decaysSec: [4.5, 3.4, 2.8, 2.4, 2.3, 1.3, 0.8, 0.45],
  attackSec: 0.0015,
  knock: 0.3
})

export const clockBell = struck({
  ratios: [1, 1.007, 2.41, 4.18, 6.3],
  levels: [1, 0.5, 0.7, 0.35, 0.15],
  decaysSec: [1.7, 1.7, 1, 0.5, 0.25],
  attackSec: 0.0006,
  knock: 0.7
})

// A pan's notes are hammered until the octave and the twelfth are nearly in tune.
export const steelPan = struck({
  ratios: [1, 2, 2.012, 3.01, 4.03, 5.4],
  levels: [1, 0.6, 0.3, 0.3, 0.12, 0.06],
  decaysSec: [1.4, 1.2, 1.2, 0.7, 0.4, 0.15],
  attackSec: 0.006,
  knock: 0.12
})
