import {createActivityMeter} from '@analysis/activity/createActivityMeter'
import {createSnoreDetector} from '@analysis/snoring/createSnoreDetector'
import {MAX_NIGHT_EPOCHS} from '@constants/time'
import {Epoch, MotionSample} from '@data/models/Epoch'
import {Cancel} from '@utility/Cancel'
import {ignoreErrors} from '@utility/ignoreErrors'

import {SampleListener} from '../audio/Audio'
import {MotionSensor} from '../motion/MotionSensor'

export interface Recorder {
  addAudioSamples: SampleListener
  /** Closes the open epoch if `index` is later. Returns the closed epoch, or null if it had no samples. */
  advanceToEpoch: (index: number) => Epoch | null
  /** Whether a sample has arrived since the last call. */
  hasNewSamples: () => boolean
  /** Renews the subscription, which restarts a stalled sensor. */
  resubscribe: () => void
  stop: () => void
}

/** Aggregates sensor samples into epochs. Motion is ignored while the alarm vibrates. */
export const startRecorder = (motion: MotionSensor, firstIndex: number, isRinging: () => boolean): Recorder => {
  const meter = createActivityMeter()
  const detector = createSnoreDetector()
  let openIndex = firstIndex
  let hasSamples = false
  let unsubscribe: Cancel | undefined

  const onSample = (sample: MotionSample): void => {
    hasSamples = true
    if (!isRinging()) meter.add(sample)
  }

  const stop = (): void => {
    void ignoreErrors(() => unsubscribe?.())
    unsubscribe = undefined
  }

  const resubscribe = (): void => {
    stop()
    void ignoreErrors(() => {
      unsubscribe = motion.subscribe(onSample)
    })
  }

  resubscribe()

  return {
    addAudioSamples: detector.add,
    resubscribe,
    stop,

    advanceToEpoch: nextIndex => {
      if (nextIndex <= openIndex) return null

      const index = openIndex
      const activity = meter.closeEpoch()
      const sound = detector.closeEpoch()

      openIndex = nextIndex

      if (index >= MAX_NIGHT_EPOCHS || (activity === null && sound === null)) return null

      return {index, activity, soundDb: sound?.soundDb ?? null, snores: sound?.snores ?? null}
    },

    hasNewSamples: () => {
      const hadSamples = hasSamples

      hasSamples = false

      return hadSamples
    }
  }
}
