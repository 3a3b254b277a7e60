import {median, pairs} from 'd3-array'

import type {Beat} from './findBeats'

const MIN_LIKENESS = 0.8
const MAX_GAP_PERIODS = 0.5
const MISSED_BEAT_FACTOR = 1.7

/** The samples between neighbouring beats, where both are well shaped and the camera saw what lay between them. */
export const findIntervals = (beats: Beat[], frameGaps: number[], period: number): number[] => {
  const wasSeen = (from: Beat, to: Beat): boolean =>
    frameGaps.slice(Math.floor(from.at), Math.ceil(to.at) + 1).every(gap => gap <= MAX_GAP_PERIODS * period)

  const intervals = pairs(beats)
    .filter(([from, to]) => Math.min(from.likeness, to.likeness) >= MIN_LIKENESS && wasSeen(from, to))
    .map(([from, to]) => to.at - from.at)

  const typical = median(intervals) ?? 0

  return intervals.filter(interval => interval < MISSED_BEAT_FACTOR * typical)
}
