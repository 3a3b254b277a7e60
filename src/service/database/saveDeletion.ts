import {Deletion} from '@data/models/Snapshot'

import {Sql} from './Database'
import {queueHealthRemovals} from '../health/healthMarks'

export const TABLES = {night: 'nights', reading: 'readings'}

/** Deletes a record and stores a deletion marker, so that a restore does not recreate it. Call it in a transaction. */
export const saveDeletion = async (sql: Sql, deletion: Deletion): Promise<void> => {
  const {kind, id, updatedAt} = deletion

  await sql.run(`DELETE FROM ${TABLES[kind]} WHERE id = ?`, id)
  await sql.run('REPLACE INTO deletions VALUES (?, ?, ?)', id, updatedAt, JSON.stringify(deletion))
  await queueHealthRemovals(sql, [deletion])
}
