import {Diary} from './Diary'
import {EpochColumns} from './Epoch'
import {StageRun} from './Stage'

export const SMART_WINDOWS = [0, 15, 30, 45] as const

export type SmartWindow = (typeof SMART_WINDOWS)[number]

/**
 * Only a `scored` night has a score. A `patchy` one (under 70% tracked) still has stages. The rest have neither:
 * `short` is under 60 tracked minutes, `still` felt next to no movement, and `untracked` has no epoch at all.
 */
export const NIGHT_OUTCOMES = ['scored', 'patchy', 'short', 'still', 'untracked'] as const

export type NightOutcome = (typeof NIGHT_OUTCOMES)[number]

/** What the analysis makes of a night's activity. */
export interface NightFigures {
  outcome: NightOutcome
  /** From start to end. On a staged night the four stages and `untrackedMin` add up to it exactly. */
  totalMin: number
  awakeMin: number
  lightMin: number
  deepMin: number
  remMin: number
  untrackedMin: number
  /** Null when the night is unstaged or sleep never came. */
  sleepOnsetMin: number | null
  qualityPct: number | null
  /** Covers every epoch from the start. Empty when the night is unstaged. */
  stageRuns: StageRun[]
}

/** A finished night. Instants are ISO 8601 in UTC, with milliseconds. */
export interface Night extends NightFigures, Diary {
  id: string
  state: 'completed'
  startAt: string
  endAt: string
  /** The IANA zone it ended in. Its times are always shown in this zone. */
  timeZone: string
  /** The date it ended on in its own zone, as yyyy-MM-dd. */
  date: string
  /** HH:mm, or null for a night with no alarm. */
  alarmTime: string | null
  smartWindowMin: SmartWindow
  /** When the alarm first rang. */
  wokeAt: string | null
  /** The app was closed before the night ended, so it stops at its last epoch. */
  wasInterrupted: boolean
  snoreMin: number | null
  /** The reading that is this night's morning pulse. */
  heartRateId: string | null
  soundscapeId: string | null
  updatedAt: string
}

/** A night with its epochs: the unit that is saved, exported and backed up. */
export interface NightRecord extends Night {
  epochs: EpochColumns
}

/** A night as the screens show it, with the rate of its morning pulse. */
export interface NightWithPulse extends Night {
  pulseBpm: number | null
}
