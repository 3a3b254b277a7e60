import {HistoryKind} from '@data/models/Snapshot'

import {Sql} from '../database/Database'

export interface HealthTask {
  action: 'write' | 'remove'
  kind: HistoryKind
  id: string
}

const REMOVALS = `
  SELECT 'remove' AS action, kind, id FROM health_marks
  WHERE id NOT IN (SELECT id FROM nights) AND id NOT IN (SELECT id FROM readings)`

const IS_UNWRITTEN = 'id NOT IN (SELECT id FROM health_marks WHERE is_written)'

const WRITES = `
  SELECT 'write', 'night', id FROM nights WHERE ${IS_UNWRITTEN} AND json_array_length(body, '$.stageRuns') > 0
  UNION ALL SELECT 'write', 'reading', id FROM readings WHERE ${IS_UNWRITTEN}`

/** Derives pending writes and removals from health_marks, so they persist across restarts. */
export const listHealthTasks = (sql: Sql, isSyncOn: boolean): Promise<HealthTask[]> =>
  sql.all(isSyncOn ? `${REMOVALS} UNION ALL ${WRITES}` : REMOVALS)
