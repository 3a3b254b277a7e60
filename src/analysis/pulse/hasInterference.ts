import {sum} from 'd3-array'

import {estimateRhythm, type Rhythm} from './estimateRhythm'
import {applyZeroPhaseFilter, createNotchFilter} from './filters'
import type {ChannelSignal} from './resampleChannel'

// Amplitudes relative to the detected rhythm. Respiratory sidebands stay below the first. The second is small because
// the channels are nearly collinear, so the regression also removes most of the interference.
const MIN_NOTCH_RESIDUAL_RATIO = 0.25
const MIN_REGRESSION_RESIDUAL_RATIO = 0.02

const MIN_TEMPLATE_CORRELATION = 0.92
const HARMONIC_TOLERANCE = 0.08

// A sinusoid's slope is proportional to its amplitude times its frequency.
const estimateAmplitude = ({rmsSlope, bpm}: Rhythm): number => rmsSlope / bpm

const isHarmonic = (bpm: number, fundamentalBpm: number): boolean =>
  Math.abs(bpm - Math.round(bpm / fundamentalBpm) * fundamentalBpm) <= HARMONIC_TOLERANCE * bpm

const computeRegressionResidual = (values: number[], predictor: number[]): number[] => {
  const gain = sum(predictor, (value, index) => value * values[index]) / sum(predictor, value => value * value)

  return values.map((value, index) => value - gain * predictor[index])
}

/**
 * Detects a second periodic source, such as tremor or flicker. Removes `rhythm` in two ways, with a notch filter and
 * by regressing `otherChannel` on `channel`, and searches each residual for a rate that is not a harmonic of it.
 */
export const hasInterference = (rhythm: Rhythm, channel: ChannelSignal, otherChannel: ChannelSignal): boolean => {
  const hasNonHarmonicRhythm = (residual: number[], minAmplitudeRatio: number): boolean => {
    const residualRhythm = estimateRhythm(residual, channel.frameGaps)

    return (
      typeof residualRhythm !== 'string' &&
      residualRhythm.templateCorrelation >= MIN_TEMPLATE_CORRELATION &&
      estimateAmplitude(residualRhythm) >= minAmplitudeRatio * estimateAmplitude(rhythm) &&
      !isHarmonic(residualRhythm.bpm, rhythm.bpm)
    )
  }

  const notchResidual = applyZeroPhaseFilter(channel.slopes, () => createNotchFilter(rhythm.bpm / 60))
  const regressionResidual = computeRegressionResidual(otherChannel.slopes, channel.slopes)

  return (
    hasNonHarmonicRhythm(notchResidual, MIN_NOTCH_RESIDUAL_RATIO) ||
    hasNonHarmonicRhythm(regressionResidual, MIN_REGRESSION_RESIDUAL_RATIO)
  )
}
