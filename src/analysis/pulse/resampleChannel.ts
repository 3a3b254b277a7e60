import {range} from 'd3-array'

import {SECOND_MS} from '@constants/time'
import type {FrameSample} from '@data/models/Pulse'

import {SAMPLE_HZ} from './pulseBand'

export interface Trace {
  /** The inverted channel: blood absorbs light, so a beat points up. */
  values: number[]
  /** For each value, how many samples apart the frames on either side of it are. */
  frameGaps: number[]
}

const STEP_MS = SECOND_MS / SAMPLE_HZ

/** Puts one channel on an even grid. Takes two frames or more, with rising timestamps. */
export const resampleChannel = (frames: FrameSample[], channel: 'red' | 'green'): Trace => {
  const trace: Trace = {values: [], frameGaps: []}
  let next = 1

  for (const timeMs of range(frames[0].timeMs, frames[frames.length - 1].timeMs, STEP_MS)) {
    while (next < frames.length - 1 && frames[next].timeMs < timeMs) next++

    const before = frames[next - 1]
    const after = frames[next]
    const gapMs = after.timeMs - before.timeMs
    const share = (timeMs - before.timeMs) / gapMs

    trace.values.push(-(before[channel] + share * (after[channel] - before[channel])))
    trace.frameGaps.push(gapMs / STEP_MS)
  }

  return trace
}
