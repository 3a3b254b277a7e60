import type {FrameSample} from '@data/models/Pulse'
import {clamp} from '@utility/clamp'

import {createBandPassFilter} from './filters'
import {BAND_HIGH_HZ, SAMPLE_INTERVAL_MS, SAMPLE_RATE_HZ} from './pulseBand'
import {createBiquad} from '../signal/createBiquad'

export interface WaveformSample {
  /** The normalised waveform, -1 to 1, positive during a beat. */
  wave: number
  /** The moving average of the pulse band's magnitude, relative to the frame's red value. */
  amplitude: number
  /** The floor of `amplitude`: it tracks a decrease quickly and an increase slowly. */
  baselineAmplitude: number
}

// Bounds the work for the first frame after a stall.
const MAX_SAMPLES_PER_FRAME = 6
const CLIPPED_RED = 254

// Smoothing factors of exponential moving averages, per sample.
const HIGH_PASS_ALPHA = 0.1
const ENVELOPE_ALPHA = 0.03
const AMPLITUDE_ALPHA = 0.07
const BASELINE_ATTACK_ALPHA = 0.005
const BASELINE_RELEASE_ALPHA = 0.03

// A larger relative change in one sample is an exposure step, not a motion artefact.
const MAX_RELATIVE_SLOPE = 0.03
const INITIAL_BASELINE_AMPLITUDE = 0.01
const INITIAL_ENVELOPE = 0.4
// Limits the gain, so that sensor noise is not amplified to full scale.
const MIN_ENVELOPE = 0.06
// Multiples of the envelope.
const MAX_SLOPE_FACTOR = 3
const FULL_SCALE_FACTOR = 2.4

/** Creates a causal filter for the live display. It takes each frame from `firstFrame` on, in constant time. */
export const createWaveformFilter = (firstFrame: FrameSample): ((frame: FrameSample) => WaveformSample) => {
  const applyLowPass = createBiquad('lowpass', BAND_HIGH_HZ, SAMPLE_RATE_HZ)
  const applyBandPass = createBandPassFilter()

  let previousFrame = firstFrame
  let absorbance = 0
  let amplitude = 0
  let baselineAmplitude = INITIAL_BASELINE_AMPLITUDE
  let drift = 0
  let detrendedValue = 0
  let filteredValue = 0
  let envelope = INITIAL_ENVELOPE

  const updateAmplitude = (relativeSlope: number): void => {
    absorbance += clamp(relativeSlope, -MAX_RELATIVE_SLOPE, MAX_RELATIVE_SLOPE)
    amplitude += AMPLITUDE_ALPHA * (Math.abs(applyBandPass(absorbance)) - amplitude)

    const baselineAlpha = amplitude < baselineAmplitude ? BASELINE_RELEASE_ALPHA : BASELINE_ATTACK_ALPHA

    baselineAmplitude += baselineAlpha * (amplitude - baselineAmplitude)
  }

  const updateWaveform = (slope: number): void => {
    const clampedSlope = clamp(slope, -MAX_SLOPE_FACTOR * envelope, MAX_SLOPE_FACTOR * envelope)

    drift += ENVELOPE_ALPHA * (clampedSlope - drift)
    detrendedValue += clampedSlope - drift - HIGH_PASS_ALPHA * detrendedValue
    filteredValue = applyLowPass(detrendedValue)
    envelope = Math.max(MIN_ENVELOPE, envelope + ENVELOPE_ALPHA * (Math.abs(filteredValue) - envelope))
  }

  return (frame: FrameSample): WaveformSample => {
    const sampleCount = Math.round((frame.timeMs - previousFrame.timeMs) / SAMPLE_INTERVAL_MS)
    const channel = frame.red >= CLIPPED_RED ? 'green' : 'red'

    for (let index = 0; index < Math.min(sampleCount, MAX_SAMPLES_PER_FRAME); index++) {
      const slope = (previousFrame[channel] - frame[channel]) / sampleCount

      updateWaveform(slope)
      updateAmplitude(slope / frame.red)
    }

    if (sampleCount > 0) previousFrame = frame

    return {wave: Math.tanh(filteredValue / (FULL_SCALE_FACTOR * envelope)), amplitude, baselineAmplitude}
  }
}
