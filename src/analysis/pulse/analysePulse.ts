import {pairs, sum} from 'd3-array'

import {SECOND_MS} from '@constants/time'
import type {FrameSample} from '@data/models/Pulse'

import {analyseTrace} from './analyseTrace'
import type {PulseResult} from './PulseResult'
import {showsFinger} from './showsFinger'
import {swingsWidely} from './swingsWidely'
import {traceChannel} from './traceChannel'

export type {PulseRejection, PulseResult} from './PulseResult'

const MIN_FINGER_SHARE = 0.8
const MIN_FILMED_MS = 10 * SECOND_MS
const MIN_FILMED_SHARE = 0.5
// Half a beat at the fastest rate. Frames further apart could make a fast pulse look slow.
const MAX_FRAME_GAP_MS = 150
const MAX_DISAGREEMENT_BPM = 5

const dropOutOfOrder = (frames: FrameSample[]): FrameSample[] => {
  const kept: FrameSample[] = []

  for (const frame of frames) {
    if (frame.timeMs > (kept[kept.length - 1]?.timeMs ?? -Infinity)) kept.push(frame)
  }

  return kept
}

const hasEnoughFrames = (frames: FrameSample[]): boolean => {
  const gapsMs = pairs(frames, (before, after) => after.timeMs - before.timeMs)
  const filmedMs = sum(gapsMs.filter(gapMs => gapMs <= MAX_FRAME_GAP_MS))

  return filmedMs >= Math.max(MIN_FILMED_MS, MIN_FILMED_SHARE * sum(gapsMs))
}

/** Red decides. Green stands in when red shows too little, but cannot settle a doubt between two rates. */
const reconcile = (red: PulseResult, green: PulseResult): PulseResult => {
  if (green.bpm === null || red.reason === 'ambiguous') return red
  if (red.bpm === null) return green

  return Math.abs(red.bpm - green.bpm) <= MAX_DISAGREEMENT_BPM ? red : {bpm: null, reason: 'ambiguous'}
}

/** The pulse rate in a clip of a fingertip on the lens, or the reason why there is none to trust. */
export const analysePulse = (frames: FrameSample[], options: {skipFingerCheck?: boolean} = {}): PulseResult => {
  const covered = options.skipFingerCheck ? frames : frames.filter(showsFinger)
  const usable = dropOutOfOrder(covered)

  if (covered.length < MIN_FINGER_SHARE * frames.length) return {bpm: null, reason: 'noFinger'}
  if (!hasEnoughFrames(usable)) return {bpm: null, reason: 'tooFewFrames'}

  const red = traceChannel(usable, 'red')
  const green = traceChannel(usable, 'green')
  const hasWideSwing = swingsWidely(red.values)

  return reconcile(analyseTrace(red, green, hasWideSwing), analyseTrace(green, red, hasWideSwing))
}
