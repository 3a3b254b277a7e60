import {Platform} from 'react-native'

import AsyncStorage from '@react-native-async-storage/async-storage'

import {createPhoneMicrophone} from './audio/createPhoneMicrophone'
import {createSpeaker} from './audio/createSpeaker'
import {phoneMediaVolume} from './audio/phoneMediaVolume'
import {createSystemClock} from './clock/createSystemClock'
import {createCloud} from './cloud/createCloud'
import {openFirebase} from './cloud/openFirebase'
import {readFirebaseProject} from './cloud/readFirebaseProject'
import {openDeviceDatabase} from './database/openDeviceDatabase'
import {createPhoneDisplay} from './device/createPhoneDisplay'
import {phoneAppState} from './device/phoneAppState'
import {phoneHaptics} from './device/phoneHaptics'
import {phoneNetwork} from './device/phoneNetwork'
import {readBattery} from './device/readBattery'
import {readRegion} from './device/readRegion'
import {phoneFiles} from './files/phoneFiles'
import {healthConnect} from './health/healthConnect'
import {healthKit} from './health/healthKit'
import {accelerometer} from './motion/accelerometer'
import {createPhoneNotifier} from './notifications/createPhoneNotifier'
import {phonePermissions} from './permissions/phonePermissions'
import {PhoneCamera} from './pulse/PhoneCamera'
import {Services} from './Services'

/** Creates the native services. `Billing` and `MediaStore` are interfaces only, so the entry point supplies them. */
export const createPhoneServices = (supplied: Pick<Services, 'billing' | 'mediaStore'>): Services => {
  const clock = createSystemClock()
  const speaker = createSpeaker(clock.runOverdueTimers)
  const project = readFirebaseProject()

  return {
    clock,
    appState: phoneAppState,
    network: phoneNetwork,
    database: openDeviceDatabase(),
    keyValueStorage: AsyncStorage,
    files: phoneFiles,
    permissions: phonePermissions,
    motion: accelerometer,
    speaker,
    microphone: createPhoneMicrophone(speaker),
    mediaVolume: phoneMediaVolume,
    notifier: createPhoneNotifier(),
    display: createPhoneDisplay(),
    haptics: phoneHaptics,
    health: Platform.OS === 'ios' ? healthKit : healthConnect,
    PulseCamera: PhoneCamera,
    readBattery,
    readRegion,
    cloud: project && createCloud(...openFirebase(project), phoneNetwork),
    ...supplied
  }
}
