import {useEffect} from 'react'
import {BackHandler, Platform} from 'react-native'

/** Intercepts Android's back button and gesture. Without `onBack`, they do nothing. */
export const useHardwareBack = (onBack?: () => void): void =>
  useEffect(() => {
    if (Platform.OS !== 'android') return

    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack?.()

      return true
    })

    return () => subscription.remove()
  }, [onBack])
