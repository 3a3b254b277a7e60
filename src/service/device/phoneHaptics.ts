import {Vibration} from 'react-native'

import {impactAsync, ImpactFeedbackStyle, selectionAsync} from 'expo-haptics'

import {ignoreErrors} from '@utility/ignoreErrors'

import {Haptics} from './Device'

const VIBRATION_MS = 800

export const phoneHaptics: Haptics = {
  tick: () => void ignoreErrors(selectionAsync),
  tap: () => void ignoreErrors(() => impactAsync(ImpactFeedbackStyle.Light)),
  vibrate: () => Vibration.vibrate(VIBRATION_MS)
}
