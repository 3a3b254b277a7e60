import {range} from 'd3-array'

import {SECOND_MS} from '@constants/time'
import type {FrameSample} from '@data/models/Pulse'

import {createBandPass, filterBothWays} from './filters'
import {findSlopes} from './findSlopes'
import {SAMPLE_HZ} from './pulseBand'

export interface Trace {
  /** The inverted channel: blood absorbs light, so a beat points up. */
  values: number[]
  /** Its slope within the pulse band, where each upstroke is a sharp peak. */
  slopes: number[]
  /** For each value, how many samples apart the frames on either side of it are. */
  frameGaps: number[]
}

const STEP_MS = SECOND_MS / SAMPLE_HZ

/** Puts one channel on an even grid. Takes two frames or more, with rising timestamps. */
export const traceChannel = (frames: FrameSample[], channel: 'red' | 'green'): Trace => {
  const values: number[] = []
  const frameGaps: number[] = []
  let next = 1

  for (const timeMs of range(frames[0].timeMs, frames[frames.length - 1].timeMs, STEP_MS)) {
    while (next < frames.length - 1 && frames[next].timeMs < timeMs) next++

    const before = frames[next - 1]
    const after = frames[next]
    const gapMs = after.timeMs - before.timeMs
    const share = (timeMs - before.timeMs) / gapMs

    values.push(-(before[channel] + share * (after[channel] - before[channel])))
    frameGaps.push(gapMs / STEP_MS)
  }

  return {values, slopes: filterBothWays(findSlopes(values), createBandPass), frameGaps}
}
