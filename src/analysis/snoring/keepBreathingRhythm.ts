import {pairs, sum} from 'd3-array'

import {type Burst, endSec} from './Burst'

// From 33 breaths a minute down to 7.
const MIN_BREATH_SEC = 1.8
const MAX_BREATH_SEC = 8.5
const BREATHS_IN_A_ROW = 4
// A snore leaves time to breathe out, whereas speech fills most of a breath.
const MAX_SHARE_OF_BREATH = 0.6

// How much one breath may differ from the one before.
const MAX_PACE_RATIO = 1.35
const MAX_LENGTH_RATIO = 2.5
const MAX_POWER_RATIO = 16

// A much fainter burst right after another is the same breath going out.
const BREATH_OUT_WITHIN_SEC = 1
const BREATH_OUT_POWER_SHARE = 0.25
// Any noise falls into step now and then by chance, and a snorer misses a breath now and then.
const MIN_SHARE_IN_STEP = 0.5

const changesLittle = (values: number[], maxRatio: number): boolean =>
  pairs(values).every(([before, after]) => Math.max(before / after, after / before) <= maxRatio)

const isInStep = (row: Burst[]): boolean => {
  const middlesSec = row.map(burst => burst.startSec + burst.lengthSec / 2)
  const breathsSec = pairs(middlesSec, (before, after) => after - before)
  const lengthsSec = row.map(burst => burst.lengthSec)
  const powers = row.map(burst => burst.peakPower)

  return (
    breathsSec.every(breathSec => breathSec >= MIN_BREATH_SEC && breathSec <= MAX_BREATH_SEC) &&
    changesLittle(breathsSec, MAX_PACE_RATIO) &&
    changesLittle(lengthsSec, MAX_LENGTH_RATIO) &&
    changesLittle(powers, MAX_POWER_RATIO)
  )
}

/** Some people snore on the way out too, which makes two interleaved rows. */
const isInStepBothWays = (row: Burst[]): boolean =>
  [0, 1].every(way => isInStep(row.filter((_, index) => index % 2 === way)))

const leavesQuiet = (row: Burst[]): boolean =>
  sum(row.slice(1), burst => burst.lengthSec) <= (endSec(row[row.length - 1]) - endSec(row[0])) * MAX_SHARE_OF_BREATH

const isBreathOut = (burst: Burst, before: Burst): boolean =>
  burst.startSec - endSec(before) <= BREATH_OUT_WITHIN_SEC &&
  burst.peakPower < before.peakPower * BREATH_OUT_POWER_SHARE

const rowsOf = (bursts: Burst[], size: number): Burst[][] =>
  bursts.slice(size - 1).map((_, from) => bursts.slice(from, from + size))

/** The snores among a minute's bursts: none, unless at least half stand in even rows at a breathing pace. */
export const keepBreathingRhythm = (bursts: Burst[]): Burst[] => {
  const loud = bursts.filter((burst, index) => index === 0 || !isBreathOut(burst, bursts[index - 1]))
  const oneWay = rowsOf(loud, BREATHS_IN_A_ROW).filter(isInStep)
  const bothWays = rowsOf(bursts, BREATHS_IN_A_ROW * 2).filter(isInStepBothWays)
  const inRows = new Set([...oneWay, ...bothWays].filter(leavesQuiet).flat())
  const inStep = loud.filter(burst => inRows.has(burst))

  return inStep.length >= loud.length * MIN_SHARE_IN_STEP ? loud : []
}
