import {HistoryKind} from '@data/models/Snapshot'

import {Sql} from '../database/Database'

/** A row of health_marks, the persistent sync queue. Its states are queued → writing → written → removing. */
export interface HealthTask {
  id: string
  kind: HistoryKind
  state: 'queued' | 'writing' | 'removing'
}

const HAS_LISTED_ID = 'id IN (SELECT value FROM json_each(?))'

/** Skips records that are already written, because the fields that the health store gets are immutable. */
export const queueHealthWrites = (sql: Sql, kind: HistoryKind, records: {id: string}[]): Promise<void> =>
  sql.run(
    `INSERT INTO health_marks SELECT value, ?, 'queued' FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET state = 'writing' WHERE state = 'removing'`,
    kind,
    JSON.stringify(records.map(({id}) => id))
  )

export const queueHealthRemovals = async (sql: Sql, records: {id: string}[]): Promise<void> => {
  const ids = JSON.stringify(records.map(({id}) => id))

  await sql.run(`DELETE FROM health_marks WHERE state = 'queued' AND ${HAS_LISTED_ID}`, ids)
  await sql.run(`UPDATE health_marks SET state = 'removing' WHERE ${HAS_LISTED_ID}`, ids)
}

export const listHealthTasks = (sql: Sql, isSyncOn: boolean): Promise<HealthTask[]> =>
  sql.all(
    'SELECT id, kind, state FROM health_marks WHERE state IN (SELECT value FROM json_each(?))',
    JSON.stringify(isSyncOn ? ['queued', 'writing', 'removing'] : ['removing'])
  )
