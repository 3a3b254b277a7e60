import {Cancel} from '@utility/Cancel'
import {ignoreErrors} from '@utility/ignoreErrors'

import {startInterval} from '../clock/timers'
import {Services} from '../Services'
import {Recorder} from './startRecorder'

const POLL_INTERVAL_MS = 5000

/** Shows a notification when samples stop arriving, and dismisses it when they resume. */
export const startSensorWatchdog = (
  {clock, notifier}: Services,
  recorder: Recorder,
  onChange: (isSensing: boolean) => void
): Cancel => {
  let isSensing = true

  const dismissNotice = (): void => void ignoreErrors(() => notifier.dismiss('sensingStopped'))

  const stopPolling = startInterval(clock, POLL_INTERVAL_MS, () => {
    const wasSensing = isSensing

    isSensing = recorder.hasNewSamples()
    if (!isSensing) recorder.resubscribe()
    if (isSensing === wasSensing) return

    if (isSensing) dismissNotice()
    else void ignoreErrors(() => notifier.show('sensingStopped'))
    onChange(isSensing)
  })

  return () => {
    stopPolling()
    dismissNotice()
  }
}
