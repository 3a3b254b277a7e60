import {NativeModules} from 'react-native'

import {VolumeManager} from './audio'
import './backgroundTask'
import './camera'
import {createExpoModule, expoModules} from './createExpoModule'
import {installAppState} from './device'
import './files'
import {HealthConnect} from './health'
import './notifications'

// Replaces the native side of each library. The libraries' JavaScript runs unchanged, except for the packages below.

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: () => require('../openMemoryConnection').openMemoryConnection()
}))
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
)
jest.mock('react-native-nitro-modules', () => require('./nitro'))
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)
jest.mock('react-native-vision-camera-worklets', () => ({provider: require('./camera').cameraRuntimeProvider}))

// jest-expo lacks these Android modules, and reports that the app runs in Expo Go.
createExpoModule('ExpoLightSensor', {})
createExpoModule('ExpoNotificationChannelGroupManager', {})
createExpoModule('ExpoTopicSubscriptionModule', {})
expoModules.set('ExpoGo', null)

const expoModulesCore = jest.requireMock('expo-modules-core')

for (const method of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const requirePresetMock = expoModulesCore[method]

  expoModulesCore[method] = name => (expoModules.has(name) ? expoModules.get(name) : requirePresetMock(name))
}

Object.assign(NativeModules, {
  HealthConnect,
  VolumeManager,
  VolumeManagerSilentListener: {addListener: jest.fn(), removeListeners: jest.fn()}
})
installAppState()

beforeEach(() => {
  jest.clearAllMocks()
})
