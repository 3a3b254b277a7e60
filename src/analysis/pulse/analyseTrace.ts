import {MAX_BPM, MIN_BPM} from '@data/models/Pulse'
import {clamp} from '@utility/clamp'

import {findRhythm, type Rhythm} from './findRhythm'
import {hasRivalRhythm} from './hasRivalRhythm'
import {SHAPELESS_ABOVE_BPM} from './pulseBand'
import type {PulseResult} from './PulseResult'
import type {Trace} from './traceChannel'

const CRISP_LIKENESS = 0.96
const CRISP_REPETITION = 0.9
const STEADY_REPETITION = 0.8
// A pulse right at the end of the range may be measured just outside it.
const RANGE_TOLERANCE_BPM = 2

const isCrisp = ({bpm, likeness, repetition}: Rhythm): boolean =>
  bpm > SHAPELESS_ABOVE_BPM
    ? likeness >= CRISP_LIKENESS && repetition >= STEADY_REPETITION
    : likeness >= CRISP_LIKENESS || repetition >= CRISP_REPETITION

/** The verdict on one colour channel. */
export const analyseTrace = (trace: Trace, otherChannel: Trace, hasWideSwing: boolean): PulseResult => {
  const rhythm = findRhythm(trace.slopes, trace.frameGaps)
  const isRagged = typeof rhythm === 'string' ? rhythm !== 'irregular' : !isCrisp(rhythm)

  // Sensor noise cannot blur a large signal, so large and ragged means a moving finger.
  if (hasWideSwing && isRagged) return {bpm: null, reason: 'movement'}
  if (typeof rhythm === 'string') return {bpm: null, reason: rhythm}

  const bpm = clamp(rhythm.bpm, MIN_BPM, MAX_BPM)
  const isOutOfRange = Math.abs(bpm - rhythm.bpm) > RANGE_TOLERANCE_BPM

  if (isOutOfRange || hasRivalRhythm(rhythm, trace, otherChannel)) return {bpm: null, reason: 'ambiguous'}

  return {bpm: Math.round(bpm * 10) / 10, reason: null}
}
