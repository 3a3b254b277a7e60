// Importing this module resets the iOS audio session. The import runs at launch, before any mode is set.
import {VolumeManager} from 'react-native-volume-manager'

import {MediaVolume} from './Audio'

export const phoneMediaVolume: MediaVolume = {
  get: async () => (await VolumeManager.getVolume()).volume,
  set: volume => VolumeManager.setVolume(volume, {type: 'music', showUI: false})
}
