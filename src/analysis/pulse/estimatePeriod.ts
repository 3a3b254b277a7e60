import {greatest, range} from 'd3-array'

import {computeCorrelation} from './computeCorrelation'
import {findPeaks} from './findPeaks'
import {SAMPLE_RATE_HZ} from './pulseBand'

export interface Period {
  /** In samples. */
  lag: number
  /** The normalised autocorrelation at `lag`, at most 1. */
  autocorrelation: number
  /** False if a longer lag has a higher autocorrelation. */
  isGlobalMaximum: boolean
}

const MAX_LAG = 2 * SAMPLE_RATE_HZ
const MIN_PEAK_RATIO = 0.8

/**
 * Estimates the period of `signal` by autocorrelation. Multiples of the period correlate too, so this returns the
 * shortest lag whose peak reaches MIN_PEAK_RATIO of the highest peak. Returns null if there is no peak.
 */
export const estimatePeriod = (signal: number[]): Period | null => {
  const peaks = findPeaks(range(MAX_LAG).map(lag => computeCorrelation(signal, signal.slice(lag))))
  const highestPeak = greatest(peaks, ({height}) => height)

  if (!highestPeak) return null

  const peak = peaks.find(({height}) => height >= MIN_PEAK_RATIO * highestPeak.height) ?? highestPeak

  return {lag: peak.position, autocorrelation: peak.height, isGlobalMaximum: peak === highestPeak}
}
