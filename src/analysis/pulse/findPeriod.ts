import {greatest, range} from 'd3-array'

import {findPeaks} from './findPeaks'
import {SAMPLE_HZ} from './pulseBand'
import {similarity} from './similarity'

export interface Period {
  /** In samples. */
  length: number
  /** How well the wave repeats after that length, up to 1. */
  repetition: number
  longerFitsBetter: boolean
}

const MAX_LAG = 2 * SAMPLE_HZ
const NEARLY_BEST = 0.8

/**
 * The length of one beat, by autocorrelation. A pulse also repeats after two and three beats, so the shortest lag
 * that fits nearly as well as the best one wins.
 */
export const findPeriod = (wave: number[]): Period | null => {
  const repeats = findPeaks(range(MAX_LAG).map(lag => similarity(wave, wave.slice(lag))))
  const best = greatest(repeats, repeat => repeat.height)

  if (!best) return null

  const shortest = repeats.find(repeat => repeat.height >= NEARLY_BEST * best.height) ?? best

  return {length: shortest.at, repetition: shortest.height, longerFitsBetter: shortest !== best}
}
