import {Platform} from 'react-native'

// Importing this module resets the iOS audio session. The import runs at launch, before any mode is set.
import {VolumeManager} from 'react-native-volume-manager'

import {MediaVolume} from './Audio'

export const phoneMediaVolume: MediaVolume = {
  get: async () => (await VolumeManager.getVolume()).volume,
  // On iOS, `showUI: false` also hides the indicator for the volume buttons, until the app is restarted.
  set: volume => VolumeManager.setVolume(volume, {type: 'music', showUI: Platform.OS === 'ios'})
}
