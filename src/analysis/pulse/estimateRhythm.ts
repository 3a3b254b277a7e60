import {mean, median, sum} from 'd3-array'

import {computeEnvelope} from './computeEnvelope'
import {estimatePeriod} from './estimatePeriod'
import {findIntervals} from './findIntervals'
import {SAMPLE_RATE_HZ, SINUSOIDAL_ABOVE_BPM} from './pulseBand'
import type {PulseRejection} from './PulseResult'
import {selectBeats} from './selectBeats'

export interface Rhythm {
  bpm: number
  /** The fractional sample index of each beat's upstroke. */
  beatPositions: number[]
  /** The median correlation of the beats with their template, at most 1. */
  templateCorrelation: number
  /** The autocorrelation at the estimated period, at most 1. */
  autocorrelation: number
  /** The median RMS slope, in channel levels per sample. */
  rmsSlope: number
}

// A smaller slope is quantisation noise, even if periodic.
const MIN_RMS_SLOPE = 0.004
const MIN_VALID_DURATION_RATIO = 0.5
// Limits the coefficient of variation of the inter-beat intervals.
const MAX_INTERVAL_VARIATION = 0.15

// The quality index is autocorrelation + templateCorrelation + validRatio, at most 3. Noise is low in each term.
const MIN_QUALITY_INDEX = 2
const MIN_SINUSOIDAL_QUALITY_INDEX = 2.3
// An autocorrelation above the template correlation indicates two superimposed periodic signals.
const MAX_AUTOCORRELATION_EXCESS = 0.04

// Below these, a rejection is reported as `weakSignal`.
const MIN_IRREGULAR_TEMPLATE_CORRELATION = 0.9
const MIN_AMBIGUOUS_AUTOCORRELATION = 0.5

/** Returns the rate and quality of the beats in the band-passed `slopes`, or the reason for rejecting them. */
export const estimateRhythm = (slopes: number[], frameGaps: number[]): Rhythm | PulseRejection => {
  const envelope = computeEnvelope(slopes)
  const rmsSlope = median(envelope) ?? 0

  if (rmsSlope < MIN_RMS_SLOPE) return 'weakSignal'

  // The gain is limited, so that a flat segment such as a stall is not amplified.
  const signal = slopes.map((slope, index) => slope / Math.max(envelope[index], rmsSlope / 2))
  const period = estimatePeriod(signal)

  if (!period) return 'weakSignal'

  const {autocorrelation} = period
  const beats = selectBeats(signal, period, frameGaps)

  if (!beats) return autocorrelation >= MIN_AMBIGUOUS_AUTOCORRELATION ? 'ambiguous' : 'weakSignal'

  const {intervals, validRatio} = findIntervals(beats, frameGaps)

  if (sum(intervals) < MIN_VALID_DURATION_RATIO * signal.length) return 'weakSignal'

  const meanInterval = sum(intervals) / intervals.length
  const variation = Math.sqrt(mean(intervals, interval => (interval / meanInterval - 1) ** 2) ?? 0)
  const templateCorrelation = median(beats, beat => beat.templateCorrelation) ?? 0
  const bpm = (60 * SAMPLE_RATE_HZ) / meanInterval
  const minQualityIndex = bpm > SINUSOIDAL_ABOVE_BPM ? MIN_SINUSOIDAL_QUALITY_INDEX : MIN_QUALITY_INDEX

  if (variation > MAX_INTERVAL_VARIATION) {
    return templateCorrelation >= MIN_IRREGULAR_TEMPLATE_CORRELATION ? 'irregular' : 'weakSignal'
  }

  if (autocorrelation + templateCorrelation + validRatio < minQualityIndex) return 'weakSignal'
  if (autocorrelation - templateCorrelation > MAX_AUTOCORRELATION_EXCESS) return 'ambiguous'

  return {bpm, beatPositions: beats.map(beat => beat.position), templateCorrelation, autocorrelation, rmsSlope}
}
