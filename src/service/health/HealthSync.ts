import {Night} from '@data/models/Night'
import {PulseReading} from '@data/models/Pulse'
import {HistoryKind} from '@data/models/Snapshot'

export type HealthAccess = 'granted' | 'denied' | 'unavailable'

/** The platform's health store. Writes are upserts by record id. */
export interface HealthSync {
  checkAccess: () => Promise<HealthAccess>
  requestAccess: () => Promise<HealthAccess>
  writeNight: (night: Night) => Promise<void>
  writeReading: (reading: PulseReading) => Promise<void>
  /** Does nothing for an id that was never written. */
  remove: (kind: HistoryKind, id: string) => Promise<void>
}
