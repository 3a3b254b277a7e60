import {median, sum} from 'd3-array'

import {MotionSample} from '@data/models/Epoch'
import {clamp} from '@utility/clamp'

import {createNoiseFloor} from './createNoiseFloor'
import {SAMPLE_RATE_HZ} from './sensing'

export interface ActivityMeter {
  /** Constant work, and allocates nothing. */
  add: (sample: MotionSample) => void
  /** The activity since the last call, or null when too little of that time was sensed. */
  closeEpoch: () => number | null
}

// Room for a sensor that delivers ten times the rate that was asked for.
const MAX_SAMPLES = 3000
const MIN_SENSED_SECONDS = 10
// A longer silence between two samples is a stall, not a slow sensor.
const MAX_STEP_SECONDS = 1
const SIGNIFICANT_DIGITS = 3

/** Turns accelerometer samples into one activity value per epoch. */
export const createActivityMeter = (): ActivityMeter => {
  const buffer = new Float64Array(MAX_SAMPLES)
  const learnFloor = createNoiseFloor()
  let count = 0
  let sensedSeconds = 0
  let lastTimestamp = 0

  const add = ({x, y, z, timestamp}: MotionSample): void => {
    const magnitude = Math.sqrt(x * x + y * y + z * z)

    if (count === MAX_SAMPLES || !Number.isFinite(magnitude + timestamp)) return
    if (count > 0) sensedSeconds += clamp(timestamp - lastTimestamp, 0, MAX_STEP_SECONDS)

    buffer[count++] = magnitude
    lastTimestamp = timestamp
  }

  const measure = (): number => {
    const magnitudes = buffer.subarray(0, count)
    // Each axis has its own error, so "1 g" shifts with how the phone lies and is found anew in every epoch.
    const resting = median(magnitudes) ?? 1
    const floor = learnFloor(magnitudes)
    const excess = sum(magnitudes, magnitude => Math.max(0, Math.abs(magnitude - resting) - floor))
    const deliveredHz = (count - 1) / sensedSeconds

    return Number(((excess * SAMPLE_RATE_HZ) / deliveredHz).toPrecision(SIGNIFICANT_DIGITS))
  }

  const closeEpoch = (): number | null => {
    const activity = sensedSeconds < MIN_SENSED_SECONDS ? null : measure()

    count = 0
    sensedSeconds = 0

    return activity
  }

  return {add, closeEpoch}
}
