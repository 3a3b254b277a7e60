import {getNextUpdatedAt} from '@data/converters/getNextUpdatedAt'
import {HistoryKind} from '@data/models/Snapshot'

import {Database} from './Database'
import {saveDeletion, TABLES} from './saveDeletion'

export const deleteRecord = (database: Database, kind: HistoryKind, id: string, now: number): Promise<void> =>
  database.transaction(async sql => {
    const [row] = await sql.all<{updated_at: string}>(`SELECT updated_at FROM ${TABLES[kind]} WHERE id = ?`, id)

    if (row) await saveDeletion(sql, {kind, id, updatedAt: getNextUpdatedAt(row.updated_at, now), isDeleted: true})
  })
