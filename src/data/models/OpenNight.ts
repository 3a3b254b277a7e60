import {SmartWindow} from './Night'

export type NightKind = 'full' | 'noAlarm' | 'alarmOnly'

export type RingCause = 'smartWake' | 'due' | 'snooze'

type NightPhase =
  | {name: 'tracking'}
  /** `dueAt` is the scheduled time of this ring, `since` its actual start. */
  | {name: 'ringing'; cause: RingCause; dueAt: number; since: number}
  | {name: 'snoozed'; until: number}

export interface AlarmTone {
  soundId: string
  /** Overrides `soundId`. */
  songId: string | null
}

interface AlarmConfig extends AlarmTone {
  /** HH:mm on the local clock. */
  time: string
  windowMin: SmartWindow
}

/** Captured when the night starts, so that a subscription lapse or a restore cannot change it. */
export interface NightConfig {
  alarm: AlarmConfig | null
  usesMotion: boolean
  usesMicrophone: boolean
  soundscapeId: string | null
}

/** A night in progress. Instants are Unix milliseconds. */
export interface OpenNight extends NightConfig {
  id: string
  state: 'recording'
  startAt: number
  timeZone: string
  alarm: (AlarmConfig & {dueAt: number}) | null
  phase: NightPhase
  wokeAt: number | null
}
