import {range, sum} from 'd3-array'
import {randomLcg, randomNormal, randomUniform} from 'd3-random'

import {SECOND_MS} from '@constants/time'
import type {FrameSample} from '@data/models/Pulse'
import {clamp} from '@utility/clamp'

import {createBloodFlow} from './createBloodFlow'

export const FINGERTIP_FAULTS = [
  'secondHump',
  'droppedFrames',
  'stall',
  'exposureSteps',
  'shaking',
  'flicker',
  'pressedHard',
  'clippedRed',
  'irregular',
  'lifted',
  'noFinger',
  'flat',
  'noise'
] as const

export type FingertipFault = (typeof FINGERTIP_FAULTS)[number]

interface FingertipOptions {
  bpm: number
  seed: number
  durationMs: number
  shape?: 'pulse' | 'sine'
  fps?: number
  faults?: FingertipFault[]
}

const FINGER = {red: 200, green: 35, blue: 18}
const ROOM = {red: 120, green: 115, blue: 105}
const GREEN_DEPTH_FACTOR = 3
const DROPPED_SHARE = 0.3
const STALL_SEC = 3
const LIFT = {fromSec: 5, toSec: 6.5}

/**
 * The frames a camera would report for a lit fingertip. `pressedHard`, `flat` and `noise` leave no pulse to find,
 * and `lifted` uncovers the lens once, five seconds in.
 */
export const simulateFingertip = (options: FingertipOptions): FrameSample[] => {
  const {bpm, seed, durationMs, shape = 'pulse', fps = 30, faults = []} = options
  const has = (fault: FingertipFault): boolean => faults.includes(fault)
  const durationSec = durationMs / SECOND_MS

  const random = randomLcg(seed)
  const between = (low: number, high: number): number => randomUniform.source(random)(low, high)()
  const sensorNoise = randomNormal.source(random)(0, has('noise') ? 2 : has('flat') ? 0 : between(0.02, 0.08))

  const oscillate = (hz: number, size: number): ((timeSec: number) => number) => {
    const phase = random()

    return timeSec => size * Math.sin(2 * Math.PI * (hz * timeSec + phase))
  }

  const blood =
    shape === 'sine'
      ? oscillate(bpm / 60, 0.5)
      : createBloodFlow({bpm, durationSec, hasSecondHump: has('secondHump'), isIrregular: has('irregular')}, random)

  const depth = has('flat') || has('noise') || has('pressedHard') ? 0 : between(0.006, 0.02)
  const stallSec = between(5, 13)

  const steps = range(between(2, 4), has('exposureSteps') ? durationSec : 0, 5).map((fromSec, index) => ({
    atSec: fromSec + between(0, 2),
    size: (-1) ** index * between(0.05, 0.12)
  }))

  const lightChanges = [
    (timeSec: number): number => sum(steps, ({atSec, size}) => (timeSec >= atSec ? size : 0)),
    ...(has('flat') ? [] : [oscillate(between(0.15, 0.3), depth / 3)]),
    ...(has('flicker') ? [oscillate(between(0.8, 3.3), depth * between(0.3, 1.5))] : []),
    ...(has('shaking') ? range(6).map(() => oscillate(between(0.6, 4), between(0.015, 0.04))) : [])
  ]

  const isDelivered = (timeSec: number): boolean =>
    !(has('droppedFrames') && random() < DROPPED_SHARE) &&
    !(has('stall') && timeSec > stallSec && timeSec < stallSec + STALL_SEC)

  const film = (timeSec: number): FrameSample => {
    const isAway = has('noFinger') || (has('lifted') && timeSec >= LIFT.fromSec && timeSec < LIFT.toSec)
    const {red, green, blue} = isAway ? ROOM : FINGER
    const absorbed = isAway ? 0 : depth * blood(timeSec)
    const light = 1 + sum(lightChanges, change => change(timeSec))
    const sense = (value: number): number => clamp(value * light + sensorNoise(), 0, 255)

    return {
      timeMs: timeSec * SECOND_MS,
      red: has('clippedRed') && !isAway ? 255 : sense(red * (1 - absorbed)),
      green: sense(green * (1 - GREEN_DEPTH_FACTOR * absorbed)),
      blue: sense(blue * (1 - absorbed))
    }
  }

  return range(durationSec * fps)
    .map(frame => (frame + between(0, 0.06)) / fps)
    .filter(isDelivered)
    .map(film)
}
