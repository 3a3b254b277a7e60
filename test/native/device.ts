import {AppState} from 'react-native'

import {createExpoModule} from './createExpoModule'
import {createState} from './createState'

export const deviceState = createState(() => ({
  appState: 'active',
  appStateListeners: new Set<(appState: string) => void>(),
  brightness: 0.6,
  keepAwakeTags: new Set(),
  isScreenKeptOn: false,
  calendar: {timeZone: 'Europe/Berlin', uses24hourClock: true, firstWeekday: 2}
}))

export const installAppState = () => {
  Object.defineProperty(AppState, 'currentState', {get: () => deviceState.appState})
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    deviceState.appStateListeners.add(listener)

    return {remove: () => deviceState.appStateListeners.delete(listener)}
  })
}

export const setAppState = appState => {
  deviceState.appState = appState
  deviceState.appStateListeners.forEach(listener => listener(appState))
}

export const Accelerometer = createExpoModule('ExponentAccelerometer', {setUpdateInterval: jest.fn()})

export const Brightness = createExpoModule('ExpoBrightness', {
  getBrightnessAsync: jest.fn(async () => deviceState.brightness),
  restoreSystemBrightnessAsync: jest.fn(async () => undefined),

  setBrightnessAsync: jest.fn(async brightness => {
    deviceState.brightness = brightness
  })
})

// As in ExpoKeepAwakeManager.kt, only the first tag sets the window flag, and only the last one clears it.
createExpoModule('ExpoKeepAwake', {
  activate: async tag => {
    if (deviceState.keepAwakeTags.size === 0) deviceState.isScreenKeptOn = true
    deviceState.keepAwakeTags.add(tag)
  },

  deactivate: async tag => {
    deviceState.keepAwakeTags.delete(tag)
    if (deviceState.keepAwakeTags.size === 0) deviceState.isScreenKeptOn = false
  }
})

createExpoModule('ExpoLocalization', {getCalendars: () => [deviceState.calendar]})

export const Battery = createExpoModule('ExpoBattery', {
  getBatteryLevelAsync: jest.fn(async () => 0.8),
  getBatteryStateAsync: jest.fn(async () => 2)
})

export const Network = createExpoModule('ExpoNetwork', {
  getNetworkStateAsync: jest.fn(async () => ({isConnected: true}))
})
