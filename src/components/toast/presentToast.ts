import {AccessibilityInfo} from 'react-native'

import Toast from 'react-native-toast-message'

const VISIBILITY_MS = {success: 2500, error: 5000}

/** Shows a toast and announces `text` to screen readers. */
export const presentToast = (type: keyof typeof VISIBILITY_MS, text: string): void => {
  Toast.show({type, text1: text, visibilityTime: VISIBILITY_MS[type]})
  AccessibilityInfo.announceForAccessibility(text)
}
