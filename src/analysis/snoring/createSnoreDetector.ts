import {max, mean} from 'd3-array'

import {EPOCH_MS, SECOND_MS} from '@constants/time'
import type {EpochSound} from '@data/models/Epoch'

import {assertSampleRate} from './assertSampleRate'
import {endSec} from './Burst'
import {createBandMeter, FRAME_SEC} from './createBandMeter'
import {findBursts} from './findBursts'
import {keepBreathingRhythm} from './keepBreathingRhythm'
import type {SoundFrame} from './SoundFrame'

interface SnoreDetector {
  /** Takes the next mono samples, in chunks of any size, and keeps none of them. Throws under 8 kHz. */
  add(samples: Int16Array, sampleRate: number): void
  /** Null when under half of the epoch was heard. Call it during a pause too: that is how the pause is noticed. */
  closeEpoch(): EpochSound | null
  /** The snore-like bursts of all closed epochs, before the rhythm test. */
  burstCount(): number
}

const EPOCH_FRAMES = Math.round(EPOCH_MS / SECOND_MS / FRAME_SEC)
const MIN_HEARD_FRAMES = EPOCH_FRAMES / 2
// A late chunk shortens an epoch a little. Any more than that is a pause.
const UNBROKEN_FRAMES = EPOCH_FRAMES * 0.9
const MAX_OPEN_FRAMES = EPOCH_FRAMES * 2

const levelDb = (frames: SoundFrame[]): number =>
  Math.round(10 * Math.log10(Math.max(1, mean(frames, frame => frame.totalPower) ?? 0)))

export const createSnoreDetector = (): SnoreDetector => {
  let meter: {sampleRate: number; measure: (samples: Int16Array) => void} | undefined
  // The epoch before is kept, so that the room's floor and a rhythm carry across the boundary.
  let previous: SoundFrame[] = []
  let current: SoundFrame[] = []
  let frameCount = 0
  let burstCount = 0
  let countedUntilSec = 0

  const addFrame = (bandPower: number, totalPower: number): void => {
    current.push({atSec: frameCount++ * FRAME_SEC, bandPower, totalPower})

    if (current.length > MAX_OPEN_FRAMES) previous = current.splice(0, EPOCH_FRAMES)
  }

  const add = (samples: Int16Array, sampleRate: number): void => {
    assertSampleRate(sampleRate)

    if (meter?.sampleRate !== sampleRate) meter = {sampleRate, measure: createBandMeter(sampleRate, addFrame)}

    meter.measure(samples)
  }

  const closeEpoch = (): EpochSound | null => {
    const heard = current
    const isUnbroken = heard.length >= UNBROKEN_FRAMES
    const openedSec = (frameCount - heard.length) * FRAME_SEC
    const bursts = findBursts([...previous, ...heard])

    // A burst across the boundary is found in both epochs, and counts in the first that recognises it.
    const fresh = bursts.filter(burst => burst.startSec >= countedUntilSec && endSec(burst) > openedSec)

    countedUntilSec = max(fresh, endSec) ?? countedUntilSec
    burstCount += fresh.length
    previous = isUnbroken ? heard : []
    current = []

    if (heard.length < MIN_HEARD_FRAMES) return null

    const inRhythm = keepBreathingRhythm(isUnbroken ? bursts : fresh)

    return {soundDb: levelDb(heard), snores: fresh.filter(burst => inRhythm.includes(burst)).length}
  }

  return {add, closeEpoch, burstCount: () => burstCount}
}
