import {max, mean} from 'd3-array'

import type {PulseResult} from '@analysis/pulse/analysePulse'

export interface Measurement {
  referenceBpm: number
  result: PulseResult
}

export type AccuracyRow = Record<string, number | null>

const roundValue = (value: number | undefined, digits: number): number | null =>
  value === undefined ? null : Number(value.toFixed(digits))

/** Returns one row of an accuracy table. Errors are in bpm. Percentages are of all `measurements`, rejected or not. */
export const computeAccuracy = (measurements: Measurement[]): AccuracyRow => {
  const errors = measurements.flatMap(({referenceBpm, result: {bpm}}) =>
    bpm === null ? [] : Math.abs(bpm - referenceBpm)
  )

  const computePercentage = (count: number): number | null => roundValue((100 * count) / measurements.length, 1)

  return {
    clips: measurements.length,
    'answered %': computePercentage(errors.length),
    'within 3 %': computePercentage(errors.filter(error => error <= 3).length),
    'mean error': roundValue(mean(errors), 2),
    'max error': roundValue(max(errors), 2),
    'errors over 5': errors.filter(error => error > 5).length
  }
}
