import {Platform} from 'react-native'

import {getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync} from 'expo-brightness'
import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake'

import {createQueue} from '@utility/createQueue'

import {Display} from './Device'

const KEEP_AWAKE_TAG = 'night'
const NIGHT_BRIGHTNESS = 0.03

export const createPhoneDisplay = (): Display => {
  const enqueue = createQueue()
  let originalBrightness: number | null = null

  const dimScreen = async (): Promise<void> => {
    originalBrightness ??= await getBrightnessAsync()
    await setBrightnessAsync(NIGHT_BRIGHTNESS)
  }

  // Android brightness is per window and can revert to the system's. iOS brightness is global and must be set back.
  const restoreBrightness = async (): Promise<void> => {
    if (originalBrightness === null) return

    await (Platform.OS === 'android' ? restoreSystemBrightnessAsync() : setBrightnessAsync(originalBrightness))
    originalBrightness = null
  }

  return {
    setKeptAwake: isKeptAwake => (isKeptAwake ? activateKeepAwakeAsync : deactivateKeepAwake)(KEEP_AWAKE_TAG),
    setDimmed: isDimmed => enqueue(isDimmed ? dimScreen : restoreBrightness)
  }
}
