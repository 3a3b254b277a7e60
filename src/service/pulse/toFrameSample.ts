import type {Frame} from 'react-native-vision-camera'

import {averageFrame} from '@analysis/pulse/averageFrame'
import {FrameSample} from '@data/models/Pulse'

/** Averages a frame on the camera thread. `frame.timestamp` is in seconds on iOS and nanoseconds on Android. */
export const toFrameSample = (frame: Frame, isIos: boolean): FrameSample => {
  'worklet'
  const {width, height, bytesPerRow, pixelFormat, timestamp} = frame
  const order = pixelFormat === 'rgb-bgra-8-bit' ? 'bgra' : 'rgba'
  const {red, green, blue} = averageFrame(new Uint8Array(frame.getPixelBuffer()), {width, height, bytesPerRow, order})

  return {timeMs: isIos ? timestamp * 1e3 : timestamp / 1e6, red, green, blue}
}
