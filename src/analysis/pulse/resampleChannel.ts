import {range} from 'd3-array'

import type {FrameSample} from '@data/models/Pulse'

import {computeSlopes} from './computeSlopes'
import {applyZeroPhaseFilter, createBandPassFilter} from './filters'
import {SAMPLE_INTERVAL_MS} from './pulseBand'

export interface ChannelSignal {
  /** The negated channel values. Blood absorbs light, so a beat is a positive peak. */
  values: number[]
  /** The band-passed first difference of `values`, in which each systolic upstroke is a peak. */
  slopes: number[]
  /** For each sample, the distance in samples between the two frames it is interpolated from. */
  frameGaps: number[]
}

/** Resamples `channel` by linear interpolation. Requires at least two `frames`, with strictly increasing `timeMs`. */
export const resampleChannel = (frames: FrameSample[], channel: 'red' | 'green'): ChannelSignal => {
  const values: number[] = []
  const frameGaps: number[] = []
  let nextIndex = 1

  for (const timeMs of range(frames[0].timeMs, frames[frames.length - 1].timeMs, SAMPLE_INTERVAL_MS)) {
    while (nextIndex < frames.length - 1 && frames[nextIndex].timeMs < timeMs) nextIndex++

    const previous = frames[nextIndex - 1]
    const next = frames[nextIndex]
    const gapMs = next.timeMs - previous.timeMs
    const fraction = (timeMs - previous.timeMs) / gapMs

    values.push(-(previous[channel] + fraction * (next[channel] - previous[channel])))
    frameGaps.push(gapMs / SAMPLE_INTERVAL_MS)
  }

  return {values, slopes: applyZeroPhaseFilter(computeSlopes(values), createBandPassFilter), frameGaps}
}
