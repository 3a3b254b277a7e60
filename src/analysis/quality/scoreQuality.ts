import {sum} from 'd3-array'

import {NightFigures} from '@data/models/Night'
import {apportion} from '@utility/apportion'

/** What each part is worth. Depth alone can earn more, as a bonus. */
export const QUALITY_POINTS = {duration: 40, depth: 30, continuity: 20, onset: 10} as const

interface QualityScore {
  qualityPct: number
  /** Whole points that add up to the score before it is capped at 100. */
  parts: Record<keyof typeof QUALITY_POINTS, number>
}

type ScoredFigures = Pick<NightFigures, 'awakeMin' | 'lightMin' | 'deepMin' | 'remMin' | 'sleepOnsetMin'>

const FULL_SLEEP_MIN = 8 * 60
const FULL_DEPTH_SHARE = 0.45
const PROMPT_ONSET_MIN = 20
const MAX_SCORE = 100

/** Scores a night from the minutes that it shows. A night in which sleep never came scores 0. */
export const scoreQuality = ({awakeMin, lightMin, deepMin, remMin, sleepOnsetMin}: ScoredFigures): QualityScore => {
  const asleepMin = lightMin + deepMin + remMin

  if (sleepOnsetMin === null || asleepMin === 0) {
    return {qualityPct: 0, parts: {duration: 0, depth: 0, continuity: 0, onset: 0}}
  }

  const exact = [
    QUALITY_POINTS.duration * Math.min(asleepMin / FULL_SLEEP_MIN, 1),
    QUALITY_POINTS.depth * ((deepMin + remMin) / asleepMin / FULL_DEPTH_SHARE),
    QUALITY_POINTS.continuity * (1 - awakeMin / (asleepMin + awakeMin)),
    QUALITY_POINTS.onset * (sleepOnsetMin <= PROMPT_ONSET_MIN ? 1 : PROMPT_ONSET_MIN / sleepOnsetMin)
  ]

  const total = Math.round(sum(exact))
  const whole = exact.map(Math.floor)
  const fractions = exact.map(points => points % 1)
  // Only the fractions are shared out, so that a part at its maximum is never rounded past it.
  const roundedUp = apportion(fractions, total - sum(whole))
  const [duration, depth, continuity, onset] = whole.map((points, at) => points + roundedUp[at])

  return {qualityPct: Math.min(total, MAX_SCORE), parts: {duration, depth, continuity, onset}}
}
