import {median} from 'd3-array'

import type {Period} from './estimatePeriod'
import {type Beat, findBeats} from './findBeats'

// Thresholds on the ratio of a beat's secondary peak to its main peak.
const SIGNIFICANT_PEAK_RATIO = 0.45
const MAX_DICROTIC_PEAK_RATIO = 0.7
const AMBIGUOUS_PEAK_RATIO = 0.85

const MIN_ALTERNATION = 0.1
const ALTERNATION_FACTOR = 1.7

// With fewer frames per beat, sampling error makes equal peaks alternate in height.
const MIN_FRAMES_PER_BEAT = 5
const MIN_UNDERSAMPLED_ALTERNATION = 0.3

const computePeakRatio = (beats: Beat[]): number => median(beats, beat => beat.secondaryHeight / beat.height) ?? 0

const computeHeightChange = (beats: Beat[], lag: number): number =>
  median(beats.slice(lag), (beat, index) => Math.abs(Math.log(beat.height / beats[index].height))) ?? 0

const hasAlternatingHeights = (beats: Beat[], minAlternation: number): boolean =>
  computeHeightChange(beats, 1) > Math.max(minAlternation, ALTERNATION_FACTOR * computeHeightChange(beats, 2))

/**
 * Returns the beats in `signal`, correcting a `period` that is double or half the true one. Peaks of alternating
 * height are beats with their dicrotic waves; peaks of equal height are all beats. Returns null if undecidable.
 */
export const selectBeats = (signal: number[], period: Period, frameGaps: number[]): Beat[] | null => {
  const beats = findBeats(signal, period.lag)
  const peakRatio = computePeakRatio(beats)
  const framesPerBeat = period.lag / (median(frameGaps) ?? 1)

  if (peakRatio > SIGNIFICANT_PEAK_RATIO && framesPerBeat / 2 < MIN_FRAMES_PER_BEAT) return null

  if (peakRatio > MAX_DICROTIC_PEAK_RATIO) {
    const halfPeriodBeats = findBeats(signal, period.lag / 2)

    if (!hasAlternatingHeights(halfPeriodBeats, MIN_ALTERNATION)) return halfPeriodBeats

    return peakRatio < AMBIGUOUS_PEAK_RATIO ? beats : null
  }

  if (period.isGlobalMaximum || !hasAlternatingHeights(beats, MIN_ALTERNATION)) return beats

  if (framesPerBeat < MIN_FRAMES_PER_BEAT) {
    return hasAlternatingHeights(beats, MIN_UNDERSAMPLED_ALTERNATION) ? null : beats
  }

  const doublePeriodBeats = findBeats(signal, period.lag * 2)

  return computePeakRatio(doublePeriodBeats) <= MAX_DICROTIC_PEAK_RATIO ? doublePeriodBeats : null
}
