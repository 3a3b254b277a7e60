import {bisectRight, sum} from 'd3-array'
import {randomNormal} from 'd3-random'

import {createUniformSampler} from './createUniformSampler'

export type Signal = (timeSec: number) => number

interface PulseSignalOptions {
  bpm: number
  durationSec: number
  hasStrongDicroticWave: boolean
  isIrregular: boolean
}

// Deviations of an inter-beat interval, relative to the period.
const RESPIRATORY_MODULATION = 0.03
const JITTER_DEVIATION = 0.012
const MAX_IRREGULAR_DEVIATION = 0.45

const createAsymmetricGaussian =
  (centre: number, riseWidth: number, fallWidth: number) =>
  (phase: number): number =>
    Math.exp(-0.5 * ((phase - centre) / (phase < centre ? riseWidth : fallWidth)) ** 2)

/** Creates a blood volume signal, about 0 to 1. Each beat is the sum of a systolic wave and a dicrotic wave. */
export const createPulseSignal = (options: PulseSignalOptions, random: () => number): Signal => {
  const sampleUniform = createUniformSampler(random)
  const sampleJitter = randomNormal.source(random)(0, JITTER_DEVIATION)

  const periodSec = 60 / options.bpm
  const respirationHz = sampleUniform(0.18, 0.32)
  const onsetsSec: number[] = []
  let onsetSec = -sampleUniform(1, 2) * periodSec

  while (onsetSec < options.durationSec + 2 * periodSec) {
    const regularDeviation = RESPIRATORY_MODULATION * Math.sin(2 * Math.PI * respirationHz * onsetSec) + sampleJitter()
    const deviation = options.isIrregular
      ? sampleUniform(-MAX_IRREGULAR_DEVIATION, MAX_IRREGULAR_DEVIATION)
      : regularDeviation

    onsetsSec.push(onsetSec)
    onsetSec += periodSec * (1 + deviation)
  }

  // Below 60 bpm, mostly diastole lengthens, so the beat's duration grows less than the period.
  const beatDurationSec = Math.min(periodSec, periodSec ** sampleUniform(0.3, 1))
  const dicroticAmplitude = options.hasStrongDicroticWave ? sampleUniform(0.55, 0.8) : sampleUniform(0.2, 0.4)
  const getSystolicWave = createAsymmetricGaussian(0.2, 0.07, 0.12)
  const getDicroticWave = createAsymmetricGaussian(sampleUniform(0.5, 0.62), sampleUniform(0.08, 0.12), 0.18)

  return (timeSec: number): number => {
    const nextIndex = bisectRight(onsetsSec, timeSec)
    const nearestOnsetsSec = onsetsSec.slice(Math.max(0, nextIndex - 2), nextIndex + 1)
    const phases = nearestOnsetsSec.map(startSec => (timeSec - startSec) / beatDurationSec)

    return sum(phases, phase => getSystolicWave(phase) + dicroticAmplitude * getDicroticWave(phase))
  }
}
