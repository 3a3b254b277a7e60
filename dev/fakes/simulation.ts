import {StoreApi} from 'zustand'

import {EpochSeries} from '@data/models/Epoch'
import {FrameSample} from '@data/models/Pulse'
import {PurchaseOutcome} from '@service/billing/Billing'
import {HealthAccess} from '@service/health/HealthSync'
import {Notice} from '@service/notifications/Notifier'
import {PermissionName} from '@service/permissions/Permissions'
import {CameraErrorCode} from '@service/pulse/PulseCamera'

import {FingertipFault} from '../fingertip/simulateFingertip'

/** The simulated device. Fields in the first group are inputs; those in the second record the app's effects. */
export interface SimulationState {
  /** Multiplier for the browser's virtual clock. */
  speed: number
  /** Starts the app with `billing`, `mediaStore` and `cloud` set to null. */
  isMinimalBuild: boolean
  sleeper: 'calm' | 'restless' | 'still'
  /** Overrides `sleeper`. */
  recordedNight: {name: string; activity: EpochSeries} | null
  snores: boolean
  fingertip: {bpm: number; shape: 'pulse' | 'sine'; faults: FingertipFault[]}
  /** Overrides `fingertip`. */
  recordedClip: {name: string; frames: FrameSample[]} | null
  cameraError: CameraErrorCode | null
  deniedPermissions: PermissionName[]
  isOnline: boolean
  isInBackground: boolean
  isBatteryLow: boolean
  storage: 'working' | 'failing' | 'slow'
  purchaseOutcome: PurchaseOutcome
  healthAccess: HealthAccess

  requestedPermissions: PermissionName[]
  secondAlarms: number[]
  notices: Notice[]
  isDimmed: boolean
  isKeptAwake: boolean
  isTorchOn: boolean
  mediaVolume: number
  /** A description of each written record, keyed by record id. */
  healthEntries: Record<string, string>
}

export type Simulation = StoreApi<SimulationState>

export const DEFAULT_SIMULATION: SimulationState = {
  speed: 1,
  isMinimalBuild: false,
  sleeper: 'calm',
  recordedNight: null,
  snores: true,
  fingertip: {bpm: 58, shape: 'pulse', faults: []},
  recordedClip: null,
  cameraError: null,
  deniedPermissions: [],
  isOnline: true,
  isInBackground: false,
  isBatteryLow: false,
  storage: 'working',
  purchaseOutcome: 'purchased',
  healthAccess: 'granted',
  requestedPermissions: [],
  secondAlarms: [],
  notices: [],
  isDimmed: false,
  isKeptAwake: false,
  isTorchOn: false,
  mediaVolume: 0.3,
  healthEntries: {}
}
