import {useCallback, useRef} from 'react'

import {useFocusEffect, useNavigation} from '@react-navigation/native'

import {useStoreValue} from '../AppContext'

interface PremiumGate {
  isPremium: boolean
  /** Runs `action` immediately with premium access. Otherwise opens the Paywall, and runs it after a purchase. */
  requirePremium: (action: () => void) => void
}

export const usePremiumGate = (): PremiumGate => {
  const navigation = useNavigation()
  const isPremium = useStoreValue('premium', state => state.access === 'premium')
  const pendingAction = useRef<(() => void) | null>(null)

  useFocusEffect(
    useCallback(() => {
      const action = pendingAction.current

      pendingAction.current = null
      if (isPremium) action?.()
    }, [isPremium])
  )

  return {
    isPremium,

    requirePremium: action => {
      if (isPremium) return action()

      pendingAction.current = action
      navigation.navigate('Paywall')
    }
  }
}
