import {useEffect} from 'react'

import {startInterval} from '@service/clock/timers'
import {CameraErrorCode} from '@service/pulse/PulseCamera'
import {ignoreErrors} from '@utility/ignoreErrors'

import {useServices} from '../AppContext'
import {LivePulse} from './createLivePulse'

const FRAME_TIMEOUT_MS = 8000

/** Keeps the screen awake, and calls `onError` if no frame arrives within `FRAME_TIMEOUT_MS`. */
export const useCameraWatchdog = (live: LivePulse, onError: (errorCode: CameraErrorCode) => void): void => {
  const {clock, display} = useServices()

  useEffect(() => {
    let {waveform} = live.getState()

    const stopWatchdog = startInterval(clock, FRAME_TIMEOUT_MS, () => {
      if (waveform === live.getState().waveform) onError('failed')
      waveform = live.getState().waveform
    })

    void ignoreErrors(() => display.setKeptAwake(true))

    return () => {
      stopWatchdog()
      void ignoreErrors(() => display.setKeptAwake(false))
    }
  }, [clock, display, live, onError])
}
