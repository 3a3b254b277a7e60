import {SmartWindow} from './Night'

export const FADE_OUTS = [15, 30, 60, null] as const
export const TEXT_SCALES = ['large', 'xlarge'] as const
export const GOAL_LIMITS_MIN = {min: 4 * 60, max: 12 * 60}

export type FadeOut = (typeof FADE_OUTS)[number]

/** Settings that are backed up and restored. */
export interface Preferences {
  /** HH:mm */
  alarmTime: string
  smartWindowMin: SmartWindow
  alarmSoundId: string
  soundscapeId: string | null
  fadeOutMin: FadeOut
  /** Soundscape volume, from 0 to 1. It does not affect the alarm. */
  volume: number
  textScale: (typeof TEXT_SCALES)[number]
  goalMin: number
  snoreDetection: boolean
}

export interface Song {
  /** A `MediaStore` id. A URI would become invalid after an app update on iOS. */
  id: string
  name: string
}

/** Settings that are local to the device, and never backed up or restored. */
interface DeviceSettings {
  song: Song | null
  usesSongAsAlarm: boolean
  healthSync: boolean
  /** The account of the last backup or restore. */
  backupUserId: string | null
  lastBackupAt: string | null
  hasOnboarded: boolean
  hasSeenAlarmTips: boolean
  /** True once `alarmTime` was set or used on this device. A restore then does not overwrite it. */
  hasLocalAlarmTime: boolean
}

export interface Settings extends Preferences, DeviceSettings {
  /** Time of the last change to each preference. Defaults have no entry, so any backed-up value overrides them. */
  updatedAt: Partial<Record<keyof Preferences, string>>
}

export const DEFAULT_SETTINGS: Settings = {
  alarmTime: '07:00',
  smartWindowMin: 30,
  alarmSoundId: 'first_light',
  soundscapeId: null,
  fadeOutMin: 30,
  volume: 0.6,
  textScale: 'large',
  goalMin: 8 * 60,
  snoreDetection: true,
  song: null,
  usesSongAsAlarm: false,
  healthSync: false,
  backupUserId: null,
  lastBackupAt: null,
  hasOnboarded: false,
  hasSeenAlarmTips: false,
  hasLocalAlarmTime: false,
  updatedAt: {}
}
