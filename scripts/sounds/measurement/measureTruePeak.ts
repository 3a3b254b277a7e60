import {range, sum} from 'd3-array'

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

/** Maximum interpolated magnitude within half a sample of `index`. */
const interpolatePeak = (loop: Audio, index: number): number => {
  const samples = TAP_OFFSETS.map(offset => loop[wrapIndex(loop, index + offset)])

  return Math.max(...KERNELS.map(kernel => Math.abs(sum(kernel, (weight, tapIndex) => weight * samples[tapIndex]))))
}

/** Peak level of `loop` in dBTP, including inter-sample peaks. */
export const measureTruePeak = (loop: Audio): number => {
  const samplePeak = loop.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0)

  let truePeak = samplePeak

  loop.forEach((sample, index) => {
    if (Math.abs(sample) > CANDIDATE_FRACTION * samplePeak) truePeak = Math.max(truePeak, interpolatePeak(loop, index))
  })

  return toDecibels(truePeak)
}
