import {NightRecord} from './Night'
import {PulseReading} from './Pulse'
import type {Preferences} from './Settings'

export const SNAPSHOT_HEADER = {app: 'lullwake', formatVersion: 1}

/** Size limits of one backup or restore request. */
export const PAGE_LIMITS = {records: 100, characters: 8_000_000}

export type HistoryKind = 'night' | 'reading'

export interface Deletion {
  kind: HistoryKind
  id: string
  updatedAt: string
  isDeleted: true
}

export interface PreferenceRecord {
  kind: 'preference'
  id: keyof Preferences
  updatedAt: string
  value: Preferences[keyof Preferences]
}

export type HistoryRecord = ({kind: 'night'} & NightRecord) | ({kind: 'reading'} & PulseReading) | Deletion

export type SnapshotRecord = HistoryRecord | PreferenceRecord

export const isDeletion = (record: object): record is Deletion => 'isDeleted' in record

/** Response of the `restoreSnapshot` function. */
export interface RestorePage {
  /** Null when the account has no backup. */
  backupId: string | null
  snapshot: string
  /** Null on the last page. */
  nextCursor: string | null
  /** Set on the first page only. */
  pageCount: number | null
}
