import type {Burst} from './findBursts'

// From 33 breaths a minute down to 7.
const MIN_BREATH_SEC = 1.8
const MAX_BREATH_SEC = 8.5
const BREATHS_IN_A_ROW = 4
// Some people snore on the way out too, so the next breath may be the burst after next.
const LOOK_AHEAD = 2

// How much one breath may differ from the one before.
const MAX_PACE_RATIO = 1.35
const MAX_LENGTH_RATIO = 2.5
const MAX_POWER_RATIO = 16

const ratio = (first: number, second: number): number => Math.max(first / second, second / first)

const middleSec = ({startSec, lengthSec}: Burst): number => startSec + lengthSec / 2

const continues = (row: Burst[], next: Burst): boolean => {
  const last = row[row.length - 1]
  const breathSec = middleSec(next) - middleSec(last)
  const lastBreathSec = row.length > 1 ? middleSec(last) - middleSec(row[row.length - 2]) : breathSec

  return (
    breathSec >= MIN_BREATH_SEC &&
    breathSec <= MAX_BREATH_SEC &&
    ratio(breathSec, lastBreathSec) <= MAX_PACE_RATIO &&
    ratio(next.lengthSec, last.lengthSec) <= MAX_LENGTH_RATIO &&
    ratio(next.peakPower, last.peakPower) <= MAX_POWER_RATIO
  )
}

/** The bursts that stand in a row of similar ones, evenly spaced at a breathing pace. */
export const keepBreathingRhythm = (bursts: Burst[]): Burst[] => {
  const completeRows = (row: Burst[]): Burst[][] => {
    if (row.length === BREATHS_IN_A_ROW) return [row]

    const from = bursts.indexOf(row[row.length - 1]) + 1

    return bursts
      .slice(from, from + LOOK_AHEAD)
      .filter(next => continues(row, next))
      .flatMap(next => completeRows([...row, next]))
  }

  const inRhythm = new Set(bursts.flatMap(first => completeRows([first]).flat()))

  return bursts.filter(burst => inRhythm.has(burst))
}
