import {getNightLinkType} from '@analysis/pulse/getNightLinkType'

import {Sql} from '../database/Database'
import {readLatestNight} from '../history/readNights'

export interface Measurement {
  bpm: number
  takenAt: number
  /** Set if the measurement was started from that night's screens. */
  nightId?: string
}

interface NightLink {
  nightId: string
  isMorning: boolean
}

/** Finds the night that a new reading is linked to, if any. */
export const findNightLink = async (sql: Sql, {nightId, takenAt}: Measurement): Promise<NightLink | null> => {
  if (nightId) return {nightId, isMorning: true}

  const latest = await readLatestNight(sql)
  const link = latest && getNightLinkType(latest, takenAt)

  return latest && link ? {nightId: latest.id, isMorning: link === 'morning'} : null
}
