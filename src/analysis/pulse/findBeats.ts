import {max, median, range, sort} from 'd3-array'

import {findPeaks, type Peak} from './findPeaks'
import {similarity} from './similarity'

export interface Beat extends Peak {
  /** How much it resembles the median beat, -1 to 1. */
  likeness: number
  /** The height of the tallest peak that was passed over between this beat and the next. */
  humpHeight: number
}

const MIN_SPACING_PERIODS = 0.55

const valueAt = (wave: number[], at: number): number => {
  const before = wave[Math.floor(at)] ?? 0
  const after = wave[Math.ceil(at)] ?? 0

  return before + (at - Math.floor(at)) * (after - before)
}

const keepTallest = (peaks: Peak[], spacing: number): Peak[] => {
  const kept: Peak[] = []

  for (const peak of sort(peaks, ({height}) => -height)) {
    if (kept.every(({at}) => Math.abs(at - peak.at) >= spacing)) kept.push(peak)
  }

  return sort(kept, ({at}) => at)
}

/** The tallest peak of each period, so that the second hump of a beat is not counted. */
export const findBeats = (wave: number[], period: number): Beat[] => {
  const peaks = findPeaks(wave)
  const tallest = keepTallest(peaks, MIN_SPACING_PERIODS * period)

  const reach = Math.round(period / 2)
  const offsets = range(-reach, reach + 1)
  const shapes = tallest.map(({at}) => offsets.map(offset => valueAt(wave, at + offset)))
  const medianShape = offsets.map((_, at) => median(shapes, shape => shape[at]) ?? 0)

  return tallest.map((peak, index) => {
    const humps = peaks.filter(({at}) => at > peak.at && at < (tallest[index + 1]?.at ?? Infinity))

    return {...peak, likeness: similarity(shapes[index], medianShape), humpHeight: max(humps, hump => hump.height) ?? 0}
  })
}
