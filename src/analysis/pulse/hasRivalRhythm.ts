import {sum} from 'd3-array'

import {createNotch, filterBothWays} from './filters'
import {findRhythm, type Rhythm} from './findRhythm'
import type {Trace} from './traceChannel'

// Breathing puts smaller rhythms beside every pulse.
const MIN_SHARE_BY_RATE = 0.25
// Two rhythms differ only slightly in colour, so little is left of the second.
const MIN_SHARE_BY_COLOUR = 0.02
const MIN_RIVAL_LIKENESS = 0.92
const OVERTONE_TOLERANCE = 0.08

// The same rise and fall is steeper at a faster rate.
const sizeOf = ({strength, bpm}: Rhythm): number => strength / bpm

const unexplainedBy = (known: number[], values: number[]): number[] => {
  const gain = sum(known, (value, at) => value * values[at]) / sum(known, value => value * value)

  return values.map((value, at) => value - gain * known[at])
}

/**
 * Takes the rhythm away, once by its rate and once by its colour. A pulse leaves only its own overtones. A tremor or
 * a flickering lamp leaves the real pulse behind, and then nothing tells which of the two is the heart.
 */
export const hasRivalRhythm = (rhythm: Rhythm, {slopes, frameGaps}: Trace, otherChannel: Trace): boolean => {
  const holdsRival = (remainder: number[], minShare: number): boolean => {
    const rival = findRhythm(remainder, frameGaps)

    if (typeof rival === 'string' || rival.likeness < MIN_RIVAL_LIKENESS || sizeOf(rival) < minShare * sizeOf(rhythm))
      return false

    const overtoneBpm = Math.round(rival.bpm / rhythm.bpm) * rhythm.bpm

    return Math.abs(rival.bpm - overtoneBpm) > OVERTONE_TOLERANCE * rival.bpm
  }

  const otherRates = filterBothWays(slopes, () => createNotch(rhythm.bpm / 60))
  const otherColours = unexplainedBy(slopes, otherChannel.slopes)

  return holdsRival(otherRates, MIN_SHARE_BY_RATE) || holdsRival(otherColours, MIN_SHARE_BY_COLOUR)
}
