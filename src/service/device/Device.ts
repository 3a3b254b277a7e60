import {Cancel} from '@utility/Cancel'

export interface AppStateMonitor {
  /** Whether the app is in the foreground. */
  isActive: () => boolean
  subscribe: (onChange: (isActive: boolean) => void) => Cancel
}

export interface Network {
  isOnline: () => Promise<boolean>
  subscribe: (onChange: (isOnline: boolean) => void) => Cancel
}

export interface Region {
  uses24Hours: boolean
  /** 0 is Sunday. */
  firstWeekday: number
}

export interface Battery {
  /** From 0 to 1, or null if unknown. */
  level: number | null
  isCharging: boolean
}

export interface Display {
  setKeptAwake: (isKeptAwake: boolean) => Promise<void>
  setDimmed: (isDimmed: boolean) => Promise<void>
}

export interface Haptics {
  /** Feedback for one dial step. */
  tick: () => void
  /** Feedback for a button press. */
  tap: () => void
  /** One long vibration of the alarm. */
  vibrate: () => void
}
