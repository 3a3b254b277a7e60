import {max, median, range, sort} from 'd3-array'

import {computeCorrelation} from './computeCorrelation'
import {findPeaks, type Peak} from './findPeaks'

export interface Beat extends Peak {
  /** The correlation with the median beat, -1 to 1. */
  templateCorrelation: number
  /** The height of the highest suppressed peak between this beat and the next, or 0. */
  secondaryHeight: number
}

const MIN_DISTANCE_PERIODS = 0.55

const interpolateSample = (signal: number[], position: number): number => {
  const previous = signal[Math.floor(position)] ?? 0
  const next = signal[Math.ceil(position)] ?? 0

  return previous + (position - Math.floor(position)) * (next - previous)
}

const suppressNonMaxima = (peaks: Peak[], minDistance: number): Peak[] => {
  const maxima: Peak[] = []

  for (const peak of sort(peaks, ({height}) => -height)) {
    if (maxima.every(({position}) => Math.abs(position - peak.position) >= minDistance)) maxima.push(peak)
  }

  return sort(maxima, ({position}) => position)
}

/** Returns the highest peak of each `period` (in samples), so that a dicrotic wave is not counted as a beat. */
export const findBeats = (signal: number[], period: number): Beat[] => {
  const peaks = findPeaks(signal)
  const mainPeaks = suppressNonMaxima(peaks, MIN_DISTANCE_PERIODS * period)

  const radius = Math.round(period / 2)
  const offsets = range(-radius, radius + 1)
  const segments = mainPeaks.map(({position}) => offsets.map(offset => interpolateSample(signal, position + offset)))
  const template = offsets.map((_, index) => median(segments, segment => segment[index]) ?? 0)

  return mainPeaks.map((peak, index) => {
    const nextPosition = mainPeaks[index + 1]?.position ?? Infinity
    const secondaryPeaks = peaks.filter(({position}) => position > peak.position && position < nextPosition)

    return {
      ...peak,
      templateCorrelation: computeCorrelation(segments[index], template),
      secondaryHeight: max(secondaryPeaks, ({height}) => height) ?? 0
    }
  })
}
