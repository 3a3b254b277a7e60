import {max, range} from 'd3-array'

import {findPeaks} from './findPeaks'
import {SAMPLE_HZ} from './pulseBand'
import {similarity} from './similarity'

const MAX_LAG = 2 * SAMPLE_HZ
const NEARLY_BEST = 0.85

/**
 * The length of one beat in samples, by autocorrelation. A pulse also repeats after two and three beats, so the
 * shortest lag that fits nearly as well as the best one wins.
 */
export const findPeriod = (wave: number[]): number | null => {
  const repeats = findPeaks(range(MAX_LAG).map(lag => similarity(wave, wave.slice(lag))))
  const best = max(repeats, repeat => repeat.height) ?? 0

  return repeats.find(repeat => repeat.height >= NEARLY_BEST * best)?.at ?? null
}
