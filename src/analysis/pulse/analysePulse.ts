import {pairs, sum} from 'd3-array'

import {SECOND_MS} from '@constants/time'
import type {FrameSample} from '@data/models/Pulse'

import {analyseChannel} from './analyseChannel'
import {computeRelativeAmplitude} from './computeRelativeAmplitude'
import {hasFinger} from './hasFinger'
import type {PulseResult} from './PulseResult'
import {resampleChannel} from './resampleChannel'

export type {PulseResult} from './PulseResult'

const MIN_FINGER_FRAME_RATIO = 0.8
const MIN_SAMPLED_MS = 10 * SECOND_MS
const MIN_SAMPLED_RATIO = 0.5
// The Nyquist interval for 200 bpm. A longer frame gap can alias a fast pulse to a slow one.
const MAX_FRAME_GAP_MS = 150
const MAX_CHANNEL_DIFFERENCE_BPM = 5

const dropOutOfOrderFrames = (frames: FrameSample[]): FrameSample[] => {
  const orderedFrames: FrameSample[] = []

  for (const frame of frames) {
    if (frame.timeMs > (orderedFrames[orderedFrames.length - 1]?.timeMs ?? -Infinity)) orderedFrames.push(frame)
  }

  return orderedFrames
}

const hasEnoughFrames = (frames: FrameSample[]): boolean => {
  const gapsMs = pairs(frames, (previous, next) => next.timeMs - previous.timeMs)
  const sampledMs = sum(gapsMs.filter(gapMs => gapMs <= MAX_FRAME_GAP_MS))

  return sampledMs >= Math.max(MIN_SAMPLED_MS, MIN_SAMPLED_RATIO * sum(gapsMs))
}

/** `red` takes precedence. `green` is the fallback for every rejection of `red` except `ambiguous`. */
const mergeResults = (red: PulseResult, green: PulseResult): PulseResult => {
  if (green.bpm === null || red.reason === 'ambiguous') return red
  if (red.bpm === null) return green

  return Math.abs(red.bpm - green.bpm) <= MAX_CHANNEL_DIFFERENCE_BPM ? red : {bpm: null, reason: 'ambiguous'}
}

/** Returns the pulse rate in `frames`, or the reason for rejecting them. */
export const analysePulse = (frames: FrameSample[], options: {skipFingerCheck?: boolean} = {}): PulseResult => {
  const fingerFrames = options.skipFingerCheck ? frames : frames.filter(hasFinger)
  const validFrames = dropOutOfOrderFrames(fingerFrames)

  if (fingerFrames.length < MIN_FINGER_FRAME_RATIO * frames.length) return {bpm: null, reason: 'noFinger'}
  if (!hasEnoughFrames(validFrames)) return {bpm: null, reason: 'tooFewFrames'}

  const red = resampleChannel(validFrames, 'red')
  const green = resampleChannel(validFrames, 'green')
  const relativeAmplitude = computeRelativeAmplitude(red.values)

  return mergeResults(analyseChannel(red, green, relativeAmplitude), analyseChannel(green, red, relativeAmplitude))
}
