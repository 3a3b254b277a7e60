import {max, mean} from 'd3-array'

import type {PulseResult} from '@analysis/pulse/analysePulse'

export interface Attempt {
  referenceBpm: number
  result: PulseResult
}

const rounded = (value: number | undefined, digits: number): number | null =>
  value === undefined ? null : Number(value.toFixed(digits))

/** One row of an accuracy table. Errors are in bpm, and shares are of all clips, the rejected ones included. */
export const scoreAttempts = (attempts: Attempt[]): Record<string, number | null> => {
  const errors = attempts.flatMap(({referenceBpm, result: {bpm}}) => (bpm === null ? [] : Math.abs(bpm - referenceBpm)))
  const percent = (count: number): number | null => rounded((100 * count) / attempts.length, 1)

  return {
    clips: attempts.length,
    'answered %': percent(errors.length),
    'within 3 %': percent(errors.filter(error => error <= 3).length),
    'mean error': rounded(mean(errors), 2),
    'worst error': rounded(max(errors), 2),
    'over 5 off': errors.filter(error => error > 5).length
  }
}
