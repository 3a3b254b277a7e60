import {ReactElement, useCallback, useEffect, useRef, useState} from 'react'
import {Platform, StyleSheet} from 'react-native'

import {Camera, CameraDevice, CameraRef, Frame, InterruptionReason, useFrameOutput} from 'react-native-vision-camera'
import {scheduleOnRN} from 'react-native-worklets'

import {ignoreErrors} from '@utility/ignoreErrors'

import {lockExposure} from './lockExposure'
import {PulseCameraProps} from './PulseCamera'
import {toFrameSample} from './toFrameSample'

const RESOLUTION = {width: 480, height: 640}
const CONSTRAINTS = [{fps: 30}]

// The analysis uses timestamps, so dropped frames need no handling.
const ignoreDroppedFrame = (): void => undefined

export const TorchCamera = (props: PulseCameraProps & {device: CameraDevice}): ReactElement => {
  const {device, isExposureLocked, onError, onSample} = props
  const camera = useRef<CameraRef>(null)
  const [hasStarted, setHasStarted] = useState(false)
  const isIos = Platform.OS === 'ios'

  const onFrame = useCallback(
    (frame: Frame) => {
      'worklet'
      try {
        scheduleOnRN(onSample, toFrameSample(frame, isIos))
      } finally {
        frame.dispose()
      }
    },
    [onSample, isIos]
  )

  const frames = useFrameOutput({
    pixelFormat: 'rgb',
    targetResolution: RESOLUTION,
    onFrame,
    onFrameDropped: ignoreDroppedFrame
  })

  useEffect(() => {
    const controller = hasStarted ? camera.current?.controller : undefined

    return () => void ignoreErrors(() => controller?.setTorchMode('off'))
  }, [hasStarted])

  useEffect(() => {
    const controller = camera.current?.controller

    if (!controller || !isExposureLocked) return

    void ignoreErrors(() => lockExposure(controller))

    return () => void ignoreErrors(() => controller.resetFocus())
  }, [isExposureLocked])

  // Android reports a camera in use as an interruption with reason 'unknown'.
  const handleInterruption = (reason: InterruptionReason): void => {
    if (reason === 'video-device-not-available-in-background') return

    onError(reason === 'video-device-not-available-due-to-system-pressure' ? 'failed' : 'inUse')
  }

  return (
    <Camera
      ref={camera}
      isActive
      device={device}
      outputs={[frames]}
      constraints={CONSTRAINTS}
      // The torch can be set only on a running session.
      torchMode={hasStarted ? 'on' : undefined}
      // The default SurfaceView on Android cannot be clipped to a circle.
      implementationMode="compatible"
      onStarted={() => setHasStarted(true)}
      onInterruptionStarted={handleInterruption}
      onError={error => onError(/in use/i.test(error.message) ? 'inUse' : 'failed')}
      style={StyleSheet.absoluteFill}
    />
  )
}
