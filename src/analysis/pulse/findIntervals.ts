import {median, pairs, sum} from 'd3-array'

import type {Beat} from './findBeats'

interface Intervals {
  /** The samples from each well-shaped beat to a well-shaped neighbour. */
  lengths: number[]
  /** Their share of the time in which the camera could have seen a beat. */
  cleanShare: number
}

const MIN_LIKENESS = 0.75
const MAX_GAP_INTERVALS = 0.5
const MISSED_BEAT_INTERVALS = 1.7

const lengthOf = ([from, to]: [Beat, Beat]): number => to.at - from.at

/** The intervals worth timing. One that spans a stall or a missed beat says nothing about the rate. */
export const findIntervals = (beats: Beat[], frameGaps: number[]): Intervals => {
  const neighbours = pairs(beats)
  const typical = median(neighbours, lengthOf) ?? 0

  const seen = neighbours.filter(([from, to]) =>
    frameGaps.slice(Math.floor(from.at), Math.ceil(to.at) + 1).every(gap => gap <= MAX_GAP_INTERVALS * typical)
  )

  const lengths = seen
    .filter(pair => pair.every(beat => beat.likeness >= MIN_LIKENESS))
    .map(lengthOf)
    .filter(length => length < MISSED_BEAT_INTERVALS * typical)

  return {lengths, cleanShare: sum(lengths) / sum(seen, lengthOf) || 0}
}
