import {deviation, mean, sum} from 'd3-array'

import {MAX_BPM, MIN_BPM} from '@data/models/Pulse'
import {clamp} from '@utility/clamp'

import {bandPass} from './bandPass'
import {findBeats} from './findBeats'
import {findEnvelope} from './findEnvelope'
import {findIntervals} from './findIntervals'
import {findPeriod} from './findPeriod'
import {findSlopes} from './findSlopes'
import {SAMPLE_HZ} from './pulseBand'
import type {PulseResult} from './PulseResult'
import type {Trace} from './resampleChannel'

const MIN_USABLE_SHARE = 0.5
const MIN_MEAN_LIKENESS = 0.85
const MAX_VARIATION = 0.15
const RANGE_TOLERANCE_BPM = 2
const SAMPLES_PER_MINUTE = 60 * SAMPLE_HZ

export const analyseTrace = ({values, frameGaps}: Trace): PulseResult => {
  const filtered = bandPass(findSlopes(values))
  const envelope = findEnvelope(filtered)
  const wave = filtered.map((value, at) => (envelope[at] > 0 ? value / envelope[at] : 0))
  const period = findPeriod(wave)

  if (period === null) return {bpm: null, reason: 'weakSignal'}

  const beats = findBeats(wave, period)
  const intervals = findIntervals(beats, frameGaps, period)
  const likeness = mean(beats, beat => beat.likeness) ?? 0

  if (sum(intervals) < MIN_USABLE_SHARE * wave.length || likeness < MIN_MEAN_LIKENESS)
    return {bpm: null, reason: 'weakSignal'}

  const meanInterval = sum(intervals) / intervals.length
  const bpm = SAMPLES_PER_MINUTE / meanInterval
  const bpmInRange = clamp(bpm, MIN_BPM, MAX_BPM)

  if ((deviation(intervals) ?? 0) > MAX_VARIATION * meanInterval) return {bpm: null, reason: 'irregular'}
  if (Math.abs(bpm - bpmInRange) > RANGE_TOLERANCE_BPM) return {bpm: null, reason: 'ambiguous'}

  return {bpm: bpmInRange, reason: null}
}
