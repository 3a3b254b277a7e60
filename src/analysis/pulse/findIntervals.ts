import {median, pairs, sum} from 'd3-array'

import type {Beat} from './findBeats'

interface BeatIntervals {
  /** The valid inter-beat intervals, in samples. */
  intervals: number[]
  /** Their total, relative to the total of all intervals without a stall. */
  validRatio: number
}

const MIN_TEMPLATE_CORRELATION = 0.75
// Multiples of the median interval.
const MAX_FRAME_GAP_FACTOR = 0.5
const MISSED_BEAT_FACTOR = 1.7

const getInterval = ([start, end]: [Beat, Beat]): number => end.position - start.position

/** Returns the intervals between `beats`, except those with a stall, a missed beat or a distorted beat. */
export const findIntervals = (beats: Beat[], frameGaps: number[]): BeatIntervals => {
  const beatPairs = pairs(beats)
  const medianInterval = median(beatPairs, getInterval) ?? 0

  const sampledPairs = beatPairs.filter(([start, end]) =>
    frameGaps
      .slice(Math.floor(start.position), Math.ceil(end.position) + 1)
      .every(gap => gap <= MAX_FRAME_GAP_FACTOR * medianInterval)
  )

  const intervals = sampledPairs
    .filter(pair => pair.every(beat => beat.templateCorrelation >= MIN_TEMPLATE_CORRELATION))
    .map(getInterval)
    .filter(interval => interval < MISSED_BEAT_FACTOR * medianInterval)

  return {intervals, validRatio: sum(intervals) / sum(sampledPairs, getInterval) || 0}
}
