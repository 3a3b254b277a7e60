import {deviation, max, mean, median, min, pairs, range} from 'd3-array'

import type {Rhythm} from './estimateRhythm'

// Below this rate the subharmonic is too slow for a pulse and may be respiration.
const MIN_CHECKED_BPM = 65
// Above this rate the subharmonic is inside the pass band, where `selectBeats` detects it.
const MAX_CHECKED_BPM = 120
// Limits on the mean difference between odd and even beats, relative to the beat amplitude and to its own deviation.
const MIN_AMPLITUDE_RATIO = 0.15
const MIN_SIGNAL_TO_NOISE_RATIO = 1.5

/**
 * Detects a doubled rate. The high-pass attenuates the fundamental of a slow pulse, so its dicrotic wave can match
 * its systolic wave in the filtered signal. In the unfiltered `values`, their maxima still alternate.
 */
export const hasSubharmonic = ({bpm, beatPositions}: Rhythm, values: number[]): boolean => {
  if (bpm < MIN_CHECKED_BPM || bpm > MAX_CHECKED_BPM) return false

  const segments = pairs(beatPositions, (start, end) => values.slice(Math.round(start), Math.round(end)))
  // The second half of a segment contains the start of the next upstroke.
  const maxima = segments.map(segment => max(segment.slice(0, Math.ceil(segment.length / 2))) ?? 0)
  const amplitude = median(segments, (segment, index) => maxima[index] - (min(segment) ?? 0)) ?? 0

  // Subtracting the mean of both neighbours cancels baseline drift.
  const differences = range(1, maxima.length - 1).map(
    index => (-1) ** index * (maxima[index] - (maxima[index - 1] + maxima[index + 1]) / 2)
  )

  const threshold = Math.max(MIN_AMPLITUDE_RATIO * amplitude, MIN_SIGNAL_TO_NOISE_RATIO * (deviation(differences) ?? 0))

  return Math.abs(mean(differences) ?? 0) > threshold
}
