import {Platform} from 'react-native'

import {CameraController, VisionCamera} from 'react-native-vision-camera'

/** Locks exposure and white balance until `resetFocus` is called. */
export const lockExposure = async (controller: CameraController): Promise<void> => {
  if (Platform.OS === 'ios') {
    const {supportsExposureLocking, supportsWhiteBalanceLocking} = controller.device

    // An unsupported lock raises a native exception. Both are queued at once, so `resetFocus` cannot run between them.
    await Promise.all([
      supportsExposureLocking && controller.lockCurrentExposure(),
      supportsWhiteBalanceLocking && controller.lockCurrentWhiteBalance()
    ])

    return
  }

  // lockCurrentExposure throws on Android, so lock AE and AWB through a metering action.
  return controller.focusTo(VisionCamera.createNormalizedMeteringPoint(0.5, 0.5), {
    modes: ['AE', 'AWB'],
    adaptiveness: 'locked',
    autoResetAfter: null
  })
}
