import {sum} from 'd3-array'

import {PAGE_LIMITS} from '@data/models/Snapshot'

import {Sql} from '../database/Database'

export interface RecordRow {
  id: string
  updatedAt: string
  /** The snapshot record as JSON. */
  body: string
}

const SOURCES = [
  `SELECT id, updated_at,
     json_set(nights.body, '$.kind', 'night', '$.epochs', json((SELECT body FROM night_epochs WHERE night_id = id)))
       AS body
   FROM nights`,
  "SELECT id, updated_at, json_set(body, '$.kind', 'reading') AS body FROM readings",
  'SELECT id, updated_at, body FROM deletions'
]

const buildUnsentClause = (source: string): string => `
  FROM (${source}) AS record WHERE NOT EXISTS (
    SELECT 1 FROM backup_marks AS mark
    WHERE mark.id = record.id AND mark.updated_at = record.updated_at AND mark.backup_id = ?
  )`

export const countUnsent = async (sql: Sql, backupId: string): Promise<number> => {
  const counts = await Promise.all(
    SOURCES.map(source => sql.all<{count: number}>(`SELECT count(*) AS count ${buildUnsentClause(source)}`, backupId))
  )

  return sum(counts, ([{count}]) => count)
}

/** Calls `onPage` for each page of records that the backup `backupId` lacks. With null, reads all records. */
export const readRecordPages = async (
  sql: Sql,
  backupId: string | null,
  onPage: (rows: RecordRow[]) => void | Promise<void>
): Promise<void> => {
  for (const source of SOURCES) {
    const query = `SELECT id, updated_at AS updatedAt, body ${buildUnsentClause(source)} AND id > ? ORDER BY id LIMIT ?`
    let rows: RecordRow[] = []

    do {
      rows = await sql.all(query, backupId, rows.at(-1)?.id ?? '', PAGE_LIMITS.records)
      if (rows.length > 0) await onPage(rows)
    } while (rows.length === PAGE_LIMITS.records)
  }
}
