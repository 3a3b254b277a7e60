import {useEffect} from 'react'
import {Linking} from 'react-native'

import {useNavigation} from '@react-navigation/native'

// Health Connect opens this from its permission screen. See plugins/withHealthPrivacyLink.js.
const PRIVACY_URL = 'lullwake://privacy'

// The tabs remount after each night, but the initial URL must be handled only once.
let hasReadLaunchLink = false

export const usePrivacyLink = (): void => {
  const navigation = useNavigation()

  useEffect(() => {
    const handleUrl = (url: string | null): void => {
      if (url === PRIVACY_URL) navigation.navigate('Privacy')
    }

    const subscription = Linking.addEventListener('url', ({url}) => handleUrl(url))

    if (!hasReadLaunchLink) void Linking.getInitialURL().then(handleUrl)
    hasReadLaunchLink = true

    return () => subscription.remove()
  }, [navigation])
}
