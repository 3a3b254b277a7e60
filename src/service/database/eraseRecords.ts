import {ignoreErrors} from '@utility/ignoreErrors'

import {Database} from './Database'
import {queueHealthRemovals} from '../health/healthMarks'

const ERASED_TABLES = ['nights', 'open_nights', 'readings', 'deletions', 'backup_marks', 'feedback']

/** Writes no deletion markers, so that a restore recovers every record. */
export const eraseRecords = async (database: Database): Promise<void> => {
  await database.transaction(async sql => {
    for (const table of ERASED_TABLES) await sql.run(`DELETE FROM ${table}`)
    await queueHealthRemovals(sql, await sql.all('SELECT id FROM health_marks'))
  })

  // VACUUM and the checkpoint remove deleted content from free pages and the WAL.
  await ignoreErrors(() => database.run('VACUUM'))
  await ignoreErrors(() => database.all('PRAGMA wal_checkpoint(TRUNCATE)'))
}
