import {AppState} from 'react-native'

import {AppStateMonitor} from './Device'

export const phoneAppState: AppStateMonitor = {
  isActive: () => AppState.currentState === 'active',

  subscribe: onChange => {
    const subscription = AppState.addEventListener('change', state => onChange(state === 'active'))

    return () => subscription.remove()
  }
}
