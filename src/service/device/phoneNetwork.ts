import {addNetworkStateListener, getNetworkStateAsync, NetworkState} from 'expo-network'

import {Network} from './Device'

// An unknown state counts as online, so that the request is attempted.
const isOnline = ({isConnected}: NetworkState): boolean => isConnected !== false

export const phoneNetwork: Network = {
  isOnline: async () => isOnline(await getNetworkStateAsync()),

  subscribe: onChange => {
    const subscription = addNetworkStateListener(state => onChange(isOnline(state)))

    return () => subscription.remove()
  }
}
