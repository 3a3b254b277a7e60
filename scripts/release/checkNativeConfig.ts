import {compareNames} from './compareNames'
import {listAndroidPermissions} from './listAndroidPermissions'
import {runCommand} from './runCommand'

// docs/device.md gives the reason for each entry.
const ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'HIGH_SAMPLING_RATE_SENSORS',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
  'SCHEDULE_EXACT_ALARM',
  'USE_EXACT_ALARM',
  'VIBRATE',
  'health.WRITE_HEART_RATE',
  'health.WRITE_SLEEP'
].map(name => `android.permission.${name}`)

const IOS_USAGE_DESCRIPTIONS = [
  'NSCameraUsageDescription',
  'NSHealthShareUsageDescription',
  'NSHealthUpdateUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSMotionUsageDescription'
]

const IOS_BACKGROUND_MODES = ['audio', 'processing']
const IOS_ENTITLEMENTS = ['com.apple.developer.healthkit', 'com.apple.developer.usernotifications.time-sensitive']

/** Checks the permissions and capabilities that result from app.json and its plugins. */
export const checkNativeConfig = (): string[] => {
  const config = JSON.parse(runCommand('npx expo config --type introspect --json'))
  const {android, ios} = config._internal.modResults
  const usageKeys = Object.keys(ios.infoPlist).filter(key => key.endsWith('UsageDescription'))
  // A plugin's default text has $(PRODUCT_NAME) in place of the app's name.
  const defaultUsageKeys = usageKeys.filter(key => !ios.infoPlist[key].includes(config.name))

  return [
    ...compareNames('Android permission', listAndroidPermissions(android.manifest), ANDROID_PERMISSIONS),
    ...compareNames('iOS usage description', usageKeys, IOS_USAGE_DESCRIPTIONS),
    ...defaultUsageKeys.map(key => `${key} does not name ${config.name}: "${ios.infoPlist[key]}"`),
    ...compareNames('iOS background mode', ios.infoPlist.UIBackgroundModes, IOS_BACKGROUND_MODES),
    ...compareNames('iOS entitlement', Object.keys(ios.entitlements), IOS_ENTITLEMENTS)
  ]
}
