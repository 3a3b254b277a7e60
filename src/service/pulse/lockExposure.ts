import {Platform} from 'react-native'

import {CameraController, VisionCamera} from 'react-native-vision-camera'

/** Locks exposure and white balance until `resetFocus` is called. */
export const lockExposure = async (controller: CameraController): Promise<void> => {
  if (Platform.OS === 'ios') {
    await controller.lockCurrentExposure()

    return controller.lockCurrentWhiteBalance()
  }

  // lockCurrentExposure throws on Android, so lock AE and AWB through a metering action.
  return controller.focusTo(VisionCamera.createNormalizedMeteringPoint(0.5, 0.5), {
    modes: ['AE', 'AWB'],
    adaptiveness: 'locked',
    autoResetAfter: null
  })
}
