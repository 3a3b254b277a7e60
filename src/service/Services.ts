import {StateStorage} from 'zustand/middleware'

import {MediaVolume, Microphone, Speaker} from './audio/Audio'
import {Billing} from './billing/Billing'
import {Clock} from './clock/Clock'
import {Cloud} from './cloud/Cloud'
import {Database} from './database/Database'
import {AppStateMonitor, Battery, Display, Haptics, Network, Region} from './device/Device'
import {Files} from './files/Files'
import {HealthSync} from './health/HealthSync'
import {MediaStore} from './media/MediaStore'
import {MotionSensor} from './motion/MotionSensor'
import {Notifier} from './notifications/Notifier'
import {Permissions} from './permissions/Permissions'
import {PulseCamera} from './pulse/PulseCamera'

/** All external dependencies. The entry point creates and injects them. */
export interface Services {
  clock: Clock
  appState: AppStateMonitor
  network: Network
  database: Database
  keyValueStorage: StateStorage
  files: Files
  permissions: Permissions
  motion: MotionSensor
  speaker: Speaker
  microphone: Microphone
  mediaVolume: MediaVolume
  notifier: Notifier
  display: Display
  haptics: Haptics
  health: HealthSync
  PulseCamera: PulseCamera
  readBattery: () => Promise<Battery>
  readRegion: () => Region
  /** Null in a build with no Firebase project. */
  cloud: Cloud | null
  /** Null in a build without store billing. */
  billing: Billing | null
  /** Null in a build without a media store. */
  mediaStore: MediaStore | null
}
