import {Platform} from 'react-native'

import {getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync} from 'expo-brightness'
import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake'

import {createQueue} from '@utility/createQueue'

import {Display} from './Device'

const KEEP_AWAKE_TAG = 'night'
const NIGHT_BRIGHTNESS = 0.03

// Brightness and the keep-awake flag belong to the activity's window.
const androidDisplay: Display = {
  // expo-keep-awake sets the flag only while it holds no tag, so without the release a recreated activity would sleep.
  setKeptAwake: async isKeptAwake => {
    await deactivateKeepAwake(KEEP_AWAKE_TAG)
    if (isKeptAwake) await activateKeepAwakeAsync(KEEP_AWAKE_TAG)
  },

  setDimmed: isDimmed => (isDimmed ? setBrightnessAsync(NIGHT_BRIGHTNESS) : restoreSystemBrightnessAsync())
}

// Brightness is global, so the original value must be restored.
const createIosDisplay = (): Display => {
  let originalBrightness: number | null = null

  const dimScreen = async (): Promise<void> => {
    originalBrightness ??= await getBrightnessAsync()
    await setBrightnessAsync(Math.min(originalBrightness, NIGHT_BRIGHTNESS))
  }

  const restoreBrightness = async (): Promise<void> => {
    if (originalBrightness !== null) await setBrightnessAsync(originalBrightness)
    originalBrightness = null
  }

  return {
    setKeptAwake: isKeptAwake => (isKeptAwake ? activateKeepAwakeAsync : deactivateKeepAwake)(KEEP_AWAKE_TAG),
    setDimmed: isDimmed => (isDimmed ? dimScreen() : restoreBrightness())
  }
}

export const createPhoneDisplay = (): Display => {
  const enqueue = createQueue()
  const display = Platform.OS === 'android' ? androidDisplay : createIosDisplay()

  return {
    setKeptAwake: isKeptAwake => enqueue(() => display.setKeptAwake(isKeptAwake)),
    setDimmed: isDimmed => enqueue(() => display.setDimmed(isDimmed))
  }
}
