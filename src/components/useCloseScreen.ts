import {useNavigation} from '@react-navigation/native'

import {presentToast} from './toast/presentToast'

/** Returns a function that reports success and goes back, unless the user has already left the screen. */
export const useCloseScreen = (): ((successText: string) => void) => {
  const navigation = useNavigation()

  return successText => {
    presentToast('success', successText)
    if (navigation.isFocused()) navigation.goBack()
  }
}
