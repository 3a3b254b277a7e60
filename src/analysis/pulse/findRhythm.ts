import {mean, median, sum} from 'd3-array'

import {chooseBeats} from './chooseBeats'
import {findEnvelope} from './findEnvelope'
import {findIntervals} from './findIntervals'
import {findPeriod} from './findPeriod'
import {SAMPLE_HZ, SHAPELESS_ABOVE_BPM} from './pulseBand'
import type {PulseRejection} from './PulseResult'

export interface Rhythm {
  bpm: number
  /** How much a typical beat resembles the median beat, up to 1. */
  likeness: number
  /** How well the wave repeats after one beat, up to 1. */
  repetition: number
  /** The typical slope, in channel levels per sample. */
  strength: number
}

// Anything fainter is rounding, however regular.
const MIN_STRENGTH = 0.004
const MIN_USABLE_SHARE = 0.5
const MAX_VARIATION = 0.15

// Out of 3: repetition, likeness and the clean share can make up for one another, and noise is poor in all.
const MIN_EVIDENCE = 2
const MIN_SHAPELESS_EVIDENCE = 2.3
const MAX_REPETITION_LEAD = 0.04

// Below these, a failure is put down to the signal and not to the rhythm.
const CLEAR_LIKENESS = 0.9
const CLEAR_REPETITION = 0.5

/** The steady beat in a band-passed slope signal, or why it has none. */
export const findRhythm = (slopes: number[], frameGaps: number[]): Rhythm | PulseRejection => {
  const envelope = findEnvelope(slopes)
  const strength = median(envelope) ?? 0

  if (strength < MIN_STRENGTH) return 'weakSignal'

  // Loud stretches are turned down, but a silent one, such as a stall, is not turned up.
  const wave = slopes.map((slope, at) => slope / Math.max(envelope[at], strength / 2))
  const period = findPeriod(wave)

  if (!period) return 'weakSignal'

  const {repetition} = period
  const beats = chooseBeats(wave, period, frameGaps)

  if (!beats) return repetition >= CLEAR_REPETITION ? 'ambiguous' : 'weakSignal'

  const {lengths, cleanShare} = findIntervals(beats, frameGaps)

  if (sum(lengths) < MIN_USABLE_SHARE * wave.length) return 'weakSignal'

  const meanLength = sum(lengths) / lengths.length
  const variation = Math.sqrt(mean(lengths, length => (length / meanLength - 1) ** 2) ?? 0)
  const likeness = median(beats, beat => beat.likeness) ?? 0
  const bpm = (60 * SAMPLE_HZ) / meanLength
  const minEvidence = bpm > SHAPELESS_ABOVE_BPM ? MIN_SHAPELESS_EVIDENCE : MIN_EVIDENCE

  if (variation > MAX_VARIATION) return likeness >= CLEAR_LIKENESS ? 'irregular' : 'weakSignal'
  if (repetition + likeness + cleanShare < minEvidence) return 'weakSignal'
  // A wave that repeats better than its beats resemble each other is two rhythms on top of one another.
  if (repetition - likeness > MAX_REPETITION_LEAD) return 'ambiguous'

  return {bpm, likeness, repetition, strength}
}
