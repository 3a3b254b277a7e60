import {range} from 'd3-array'

import {NOISE_FLOOR_G, SAMPLE_RATE_HZ} from '@analysis/activity/sensing'
import {EPOCH_MS, SECOND_MS} from '@constants/time'
import {MotionSample} from '@data/models/Epoch'

const EPOCH_SAMPLES = (EPOCH_MS / SECOND_MS) * SAMPLE_RATE_HZ
// Short, so that the meter finds the phone at rest, and mid-epoch, so that an epoch closed a little late holds it all.
const BURST_SAMPLES = 40
const BURST_START = (EPOCH_SAMPLES - BURST_SAMPLES) / 2

/** One epoch of samples from a phone lying face up, which the activity meter reads as `activity`. */
export const toMotionSamples = (activity: number, startSeconds: number): MotionSample[] => {
  const jolt = activity > 0 ? NOISE_FLOOR_G + activity / BURST_SAMPLES : 0

  return range(EPOCH_SAMPLES).map(at => ({
    x: 0,
    y: 0,
    z: at >= BURST_START && at < BURST_START + BURST_SAMPLES ? 1 + jolt : 1,
    timestamp: startSeconds + at / SAMPLE_RATE_HZ
  }))
}
