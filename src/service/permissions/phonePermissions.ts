import {Linking} from 'react-native'

import {getRecordingPermissionsAsync, requestRecordingPermissionsAsync} from 'expo-audio'
import * as Notifications from 'expo-notifications'
import {Accelerometer} from 'expo-sensors'
import {VisionCamera} from 'react-native-vision-camera'

import {PermissionName, Permissions, PermissionStatus} from './Permissions'
import {createChannels, isAlarmChannelMuted} from '../notifications/createChannels'

interface PermissionResponse {
  granted: boolean
  canAskAgain: boolean
}

const getCameraPermission = async (): Promise<PermissionResponse> => ({
  granted: VisionCamera.cameraPermissionStatus === 'authorized',
  canAskAgain: VisionCamera.cameraPermissionStatus === 'not-determined'
})

// Muted notifications cannot ring the second alarm, and only the system settings can unmute them.
const getNotificationPermission = async (): Promise<PermissionResponse> => {
  const {granted, canAskAgain, ios} = await Notifications.getPermissionsAsync()
  const isMuted = granted && (ios?.allowsSound === false || (await isAlarmChannelMuted()))

  return isMuted ? {granted: false, canAskAgain: false} : {granted, canAskAgain}
}

const requestNotificationPermission = async (): Promise<PermissionResponse> => {
  // Android 13 shows its prompt only once a channel exists.
  await createChannels()
  await Notifications.requestPermissionsAsync({ios: {allowAlert: true, allowSound: true}})

  return getNotificationPermission()
}

const CALLS: Record<PermissionName, Record<'check' | 'request', () => Promise<PermissionResponse>>> = {
  motion: {check: () => Accelerometer.getPermissionsAsync(), request: () => Accelerometer.requestPermissionsAsync()},
  microphone: {check: getRecordingPermissionsAsync, request: requestRecordingPermissionsAsync},
  notifications: {check: getNotificationPermission, request: requestNotificationPermission},
  camera: {check: getCameraPermission, request: () => VisionCamera.requestCameraPermission().then(getCameraPermission)}
}

const toStatus = ({granted, canAskAgain}: PermissionResponse): PermissionStatus => {
  if (granted) return 'granted'

  return canAskAgain ? 'undetermined' : 'denied'
}

export const phonePermissions: Permissions = {
  check: name => CALLS[name].check().then(toStatus),
  request: name => CALLS[name].request().then(toStatus),
  openSettings: () => Linking.openSettings()
}
