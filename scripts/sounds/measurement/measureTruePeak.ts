import {max, range} from 'd3-array'

import {type Audio, wrapIndex} from '../dsp/audio'
import {toDecibels} from '../dsp/decibels'

// BS.1770 measures the true peak at 192 kHz.
const OVERSAMPLING_FACTOR = 8
const KERNEL_RADIUS = 16
const TAP_OFFSETS = range(-KERNEL_RADIUS, KERNEL_RADIUS + 1)

// For speed, only samples above this fraction of the sample peak are oversampled.
const CANDIDATE_FRACTION = 0.5

const computeSinc = (x: number): number => (x === 0 ? 1 : Math.sin(Math.PI * x) / (Math.PI * x))

const computeLanczos = (x: number): number =>
  Math.abs(x) < KERNEL_RADIUS ? computeSinc(x) * computeSinc(x / KERNEL_RADIUS) : 0

const KERNELS = range(-0.5, 0.5, 1 / OVERSAMPLING_FACTOR).map(phase =>
  TAP_OFFSETS.map(offset => computeLanczos(offset - phase))
)

const interpolateSample = (loop: Audio, index: number, kernel: number[]): number => {
  let value = 0

  for (let tapIndex = 0; tapIndex < kernel.length; tapIndex++)
    value += kernel[tapIndex] * loop[wrapIndex(loop, index + TAP_OFFSETS[tapIndex])]

  return value
}

/** Peak level of `loop` in dBTP, including inter-sample peaks. */
export const measureTruePeak = (loop: Audio): number => {
  const samplePeak = max(loop, Math.abs) ?? 0

  let truePeak = samplePeak

  for (let index = 0; index < loop.length; index++) {
    if (Math.abs(loop[index]) <= CANDIDATE_FRACTION * samplePeak) continue

    for (const kernel of KERNELS) truePeak = Math.max(truePeak, Math.abs(interpolateSample(loop, index, kernel)))
  }

  return toDecibels(truePeak)
}
