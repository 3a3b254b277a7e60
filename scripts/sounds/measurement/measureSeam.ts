import {range} from 'd3-array'

import {type Audio, measureRms, toSamples, wrapIndex} from '../dsp/audio'
import {toDecibels} from '../dsp/decibels'

export interface SeamMetrics {
  /** The second difference at the seam, divided by its maximum within `CLICK_WINDOW_SEC`. Over 1 indicates a click. */
  seamClickRatio: number
  /** RMS level of the first `LEVEL_WINDOW_SEC` relative to that of the last. */
  seamStepDb: number
}

const CLICK_WINDOW_SEC = 0.02
const LEVEL_WINDOW_SEC = 0.2
const SEAM_INDICES = [-1, 0]

/** Measures the seam: the boundary between the last and the first sample of `loop`. */
export const measureSeam = (loop: Audio): SeamMetrics => {
  const getSample = (index: number): number => loop[wrapIndex(loop, index)]

  const getMaxSecondDifference = (indices: number[]): number =>
    Math.max(...indices.map(index => Math.abs(getSample(index - 1) - 2 * getSample(index) + getSample(index + 1))))

  const neighbourIndices = range(1, toSamples(CLICK_WINDOW_SEC)).flatMap(offset => [offset, -1 - offset])
  const windowSize = toSamples(LEVEL_WINDOW_SEC)

  return {
    seamClickRatio: getMaxSecondDifference(SEAM_INDICES) / getMaxSecondDifference(neighbourIndices),
    seamStepDb: toDecibels(measureRms(loop.subarray(0, windowSize)) / measureRms(loop.subarray(-windowSize)))
  }
}
