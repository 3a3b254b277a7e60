import {Cancel} from '@utility/Cancel'
import {createQueue} from '@utility/createQueue'
import {ignoreErrors} from '@utility/ignoreErrors'

import {Microphone, SampleListener} from './Audio'
import {Clock} from '../clock/Clock'
import {startInterval} from '../clock/timers'

const STALL_TIMEOUT_MS = 15_000

/** Restarts `microphone` when its buffers stop, because iOS does not resume the stream after an interruption. */
export const addMicrophoneWatchdog = (microphone: Microphone, clock: Clock): Microphone => {
  // Serialised, so that overlapping restarts cannot open two streams.
  const enqueue = createQueue()
  let listener: SampleListener | null = null
  let hasNewSamples = false
  let stopPolling: Cancel | undefined

  const handleSamples: SampleListener = (samples, sampleRate) => {
    hasNewSamples = true
    listener?.(samples, sampleRate)
  }

  const restartStream = async (): Promise<void> => {
    await microphone.stop()
    if (listener) await microphone.start(handleSamples)
  }

  return {
    blocksPlayback: microphone.blocksPlayback,

    start: onSamples => {
      listener = onSamples
      stopPolling = startInterval(clock, STALL_TIMEOUT_MS, () => {
        if (!hasNewSamples) void ignoreErrors(() => enqueue(restartStream))
        hasNewSamples = false
      })

      return enqueue(() => microphone.start(handleSamples))
    },

    stop: () => {
      listener = null
      stopPolling?.()

      return enqueue(() => microphone.stop())
    }
  }
}
