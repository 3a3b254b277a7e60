import {ReactElement, useEffect} from 'react'
import {StyleSheet, View} from 'react-native'

import {useStore} from 'zustand'

import {MINUTE_MS} from '@constants/time'
import {FrameSample} from '@data/models/Pulse'
import {Clock} from '@service/clock/Clock'
import {startInterval} from '@service/clock/timers'
import {PulseCamera, PulseCameraProps} from '@service/pulse/PulseCamera'
import {Cancel} from '@utility/Cancel'

import {Simulation} from '../fakes/simulation'
import {simulateFingertip} from '../fingertip/simulateFingertip'

const FRAME_MS = 33
const PREVIEW_COLORS = {finger: '#E02A42', room: '#77736B'}

/** Emits `frames` in a loop, timed by their timestamps. */
const playFrames = (clock: Clock, frames: FrameSample[], onSample: PulseCameraProps['onSample']): Cancel => {
  let origin = clock.now() - frames[0].timeMs
  let nextIndex = 0

  return startInterval(clock, FRAME_MS, () => {
    for (; nextIndex < frames.length && origin + frames[nextIndex].timeMs <= clock.now(); nextIndex++) {
      onSample({...frames[nextIndex], timeMs: origin + frames[nextIndex].timeMs})
    }

    if (nextIndex === frames.length) [origin, nextIndex] = [clock.now() + FRAME_MS - frames[0].timeMs, 0]
  })
}

export const createFingertipCamera = (simulation: Simulation, clock: Clock): PulseCamera =>
  function FingertipCamera({onError, onSample}: PulseCameraProps): ReactElement {
    const fingertip = useStore(simulation, state => state.fingertip)
    const clip = useStore(simulation, state => state.recordedClip)
    const errorCode = useStore(simulation, state => state.cameraError)

    useEffect(() => {
      if (errorCode) return onError(errorCode)

      const stop = playFrames(
        clock,
        clip?.frames ?? simulateFingertip({...fingertip, seed: 1, durationMs: MINUTE_MS / 2}),
        onSample
      )

      simulation.setState({isTorchOn: true})

      return () => {
        stop()
        simulation.setState({isTorchOn: false})
      }
    }, [fingertip, clip, errorCode, onError, onSample])

    return (
      <View
        style={[
          StyleSheet.absoluteFill,
          {backgroundColor: PREVIEW_COLORS[fingertip.faults.includes('noFinger') ? 'room' : 'finger']}
        ]}
      />
    )
  }
