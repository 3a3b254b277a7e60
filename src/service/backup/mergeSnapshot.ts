import {parseSnapshot} from '@data/decoders/parseSnapshot'
import {PAGE_LIMITS, PreferenceRecord} from '@data/models/Snapshot'

import {markSent} from './markSent'
import {Change, mergeHistory} from './mergeHistory'
import {Database} from '../database/Database'

export interface RestoreResult {
  changes: Change[]
  /** For the caller to merge into the settings. */
  preferences: PreferenceRecord[]
}

/** Merges `pages` in one transaction. `backupId` identifies the cloud backup, and is null for a file. */
export const mergeSnapshot = (database: Database, pages: string[], backupId: string | null): Promise<RestoreResult> =>
  database.transaction(async sql => {
    const restored: RestoreResult = {changes: [], preferences: []}

    for (const page of pages) {
      const records = parseSnapshot(page)

      for (let offset = 0; offset < records.length; offset += PAGE_LIMITS.records) {
        const batch = records.slice(offset, offset + PAGE_LIMITS.records)
        const history = batch.filter(record => record.kind !== 'preference')

        restored.preferences.push(...batch.filter(record => record.kind === 'preference'))
        restored.changes.push(...(await mergeHistory(sql, history, backupId ? 'keepDeleted' : 'undelete')))
        if (backupId) await markSent(sql, backupId, history)
      }
    }

    return restored
  })
