import {range, sum} from 'd3-array'
import {randomLcg, randomNormal} from 'd3-random'

import {SECOND_MS} from '@constants/time'
import type {FrameSample} from '@data/models/Pulse'
import {clamp} from '@utility/clamp'

import {createPulseSignal, type Signal} from './createPulseSignal'
import {createUniformSampler} from './createUniformSampler'

export const FINGERTIP_FAULTS = [
  'strongDicroticWave',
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

export interface FingertipOptions {
  bpm: number
  seed: number
  durationMs: number
  shape?: 'pulse' | 'sine'
  fps?: number
  faults?: FingertipFault[]
}

const FINGER_COLOUR = {red: 200, green: 35, blue: 18}
const AMBIENT_COLOUR = {red: 120, green: 115, blue: 105}
const GREEN_ABSORPTION_FACTOR = 3
const FRAME_DROP_PROBABILITY = 0.3
const STALL_DURATION_SEC = 3
const LIFT_START_SEC = 5
const LIFT_END_SEC = 6.5

/**
 * Simulates the camera frames of a torch-lit fingertip, deterministically for each `seed`. The faults `pressedHard`,
 * `flat` and `noise` set the pulse amplitude to 0. `lifted` removes the finger from LIFT_START_SEC to LIFT_END_SEC.
 */
export const simulateFingertip = (options: FingertipOptions): FrameSample[] => {
  const {bpm, seed, durationMs, shape = 'pulse', fps = 30, faults = []} = options
  const hasFault = (fault: FingertipFault): boolean => faults.includes(fault)
  const durationSec = durationMs / SECOND_MS

  const random = randomLcg(seed)
  const sampleUniform = createUniformSampler(random)
  const noiseDeviation = hasFault('noise') ? 2 : sampleUniform(0.02, 0.08)
  const sampleNoise = randomNormal.source(random)(0, hasFault('flat') ? 0 : noiseDeviation)

  const createSine = (frequencyHz: number, amplitude: number): Signal => {
    const phase = random()

    return timeSec => amplitude * Math.sin(2 * Math.PI * (frequencyHz * timeSec + phase))
  }

  const pulseOptions = {
    bpm,
    durationSec,
    hasStrongDicroticWave: hasFault('strongDicroticWave'),
    isIrregular: hasFault('irregular')
  }

  const getBloodVolume = shape === 'sine' ? createSine(bpm / 60, 0.5) : createPulseSignal(pulseOptions, random)
  const hasPulse = !hasFault('flat') && !hasFault('noise') && !hasFault('pressedHard')
  const pulseAmplitude = hasPulse ? sampleUniform(0.006, 0.02) : 0
  const stallStartSec = sampleUniform(5, 13)

  const exposureSteps = range(sampleUniform(2, 4), hasFault('exposureSteps') ? durationSec : 0, 5).map(
    (earliestSec, index) => ({
      startSec: earliestSec + sampleUniform(0, 2),
      gainChange: (-1) ** index * sampleUniform(0.05, 0.12)
    })
  )

  const gainSignals: Signal[] = [
    timeSec => sum(exposureSteps, ({startSec, gainChange}) => (timeSec >= startSec ? gainChange : 0)),
    // Respiratory baseline wander.
    createSine(sampleUniform(0.15, 0.3), pulseAmplitude / 3),
    ...(hasFault('flicker') ? [createSine(sampleUniform(0.8, 3.3), pulseAmplitude * sampleUniform(0.3, 1.5))] : []),
    ...(hasFault('shaking') ? range(6).map(() => createSine(sampleUniform(0.6, 4), sampleUniform(0.015, 0.04))) : [])
  ]

  const isFrameDelivered = (timeSec: number): boolean =>
    !(hasFault('droppedFrames') && random() < FRAME_DROP_PROBABILITY) &&
    !(hasFault('stall') && timeSec > stallStartSec && timeSec < stallStartSec + STALL_DURATION_SEC)

  const createFrame = (timeSec: number): FrameSample => {
    const isLifted = hasFault('lifted') && timeSec >= LIFT_START_SEC && timeSec < LIFT_END_SEC
    const hasFinger = !hasFault('noFinger') && !isLifted
    const {red, green, blue} = hasFinger ? FINGER_COLOUR : AMBIENT_COLOUR
    const absorption = hasFinger ? pulseAmplitude * getBloodVolume(timeSec) : 0
    const gain = 1 + sum(gainSignals, getGainChange => getGainChange(timeSec))
    const readSensor = (value: number): number => clamp(value * gain + sampleNoise(), 0, 255)

    return {
      timeMs: timeSec * SECOND_MS,
      red: hasFault('clippedRed') && hasFinger ? 255 : readSensor(red * (1 - absorption)),
      green: readSensor(green * (1 - GREEN_ABSORPTION_FACTOR * absorption)),
      blue: readSensor(blue * (1 - absorption))
    }
  }

  return range(durationSec * fps)
    .map(frameIndex => (frameIndex + sampleUniform(0, 0.06)) / fps)
    .filter(isFrameDelivered)
    .map(createFrame)
}
