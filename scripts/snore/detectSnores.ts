import {range} from 'd3-array'

import {createSnoreDetector} from '@analysis/snoring/createSnoreDetector'
import {findSnoreMinutes} from '@analysis/snoring/findSnoreMinutes'
import {EPOCH_MS, SECOND_MS} from '@constants/time'

/** Plays a recording to the app's detector, an epoch at a time. */
export const detectSnores = (samples: Int16Array, sampleRate: number): {bursts: number; snoreMin: number} => {
  const detector = createSnoreDetector()
  const epochSize = (sampleRate * EPOCH_MS) / SECOND_MS

  const snores = range(0, samples.length, epochSize).map(from => {
    detector.add(samples.subarray(from, from + epochSize), sampleRate)

    return detector.closeEpoch()?.snores ?? null
  })

  // A clip of a few seconds was heard in full, and holds no minute of snoring.
  return {bursts: detector.burstCount(), snoreMin: findSnoreMinutes(snores)?.length ?? 0}
}
