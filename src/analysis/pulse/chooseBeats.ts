import {median} from 'd3-array'

import {type Beat, findBeats} from './findBeats'
import type {Period} from './findPeriod'

// The height of the peaks passed over, as a share of those counted.
const VISIBLE_HUMP = 0.45
const TALL_HUMP = 0.7
const BEAT_LIKE_HUMP = 0.85

const MIN_ALTERNATION = 0.1
const ALTERNATION_FACTOR = 1.7

// With this few frames to a beat, the camera catches one crest and misses the next, so equal beats look unequal.
const SPARSE_FRAMES = 5
const MIN_SPARSE_ALTERNATION = 0.3

const humpShareOf = (beats: Beat[]): number => median(beats, beat => beat.humpHeight / beat.height) ?? 0

const tallAndShortTakeTurns = (beats: Beat[], minAlternation: number): boolean => {
  const heightChange = (apart: number): number =>
    median(beats.slice(apart), (beat, index) => Math.abs(Math.log(beat.height / beats[index].height))) ?? 0

  return heightChange(1) > Math.max(minAlternation, ALTERNATION_FACTOR * heightChange(2))
}

/** The beats of a wave, counted again where the period halves or doubles the rate. Null if both counts are in doubt. */
export const chooseBeats = (wave: number[], period: Period, frameGaps: number[]): Beat[] | null => {
  const beats = findBeats(wave, period.length)
  const humpShare = humpShareOf(beats)
  const framesPerBeat = period.length / (median(frameGaps) ?? 1)

  if (humpShare > VISIBLE_HUMP && framesPerBeat / 2 < SPARSE_FRAMES) return null

  if (humpShare > TALL_HUMP) {
    const split = findBeats(wave, period.length / 2)

    if (!tallAndShortTakeTurns(split, MIN_ALTERNATION)) return split

    return humpShare < BEAT_LIKE_HUMP ? beats : null
  }

  if (!period.longerFitsBetter || !tallAndShortTakeTurns(beats, MIN_ALTERNATION)) return beats
  if (framesPerBeat < SPARSE_FRAMES) return tallAndShortTakeTurns(beats, MIN_SPARSE_ALTERNATION) ? null : beats

  const paired = findBeats(wave, period.length * 2)

  return humpShareOf(paired) <= TALL_HUMP ? paired : null
}
