import {getNextUpdatedAt} from '@data/converters/getNextUpdatedAt'
import {getRecordKey, selectNewerRecords, indexRanksByKey, RecordVersion} from '@data/converters/mergeRecords'
import {HistoryKind, HistoryRecord, isDeletion} from '@data/models/Snapshot'

import {Sql} from '../database/Database'
import {queryRecords} from '../database/queryRecords'
import {saveDeletion} from '../database/saveDeletion'
import {saveNights} from '../history/saveNights'
import {saveReadings} from '../pulse/saveReadings'

export interface Change {
  kind: HistoryKind
  effect: 'added' | 'updated' | 'removed'
}

/** Whether an incoming record overrides a local deletion marker. */
type DeletionPolicy = 'keepDeleted' | 'undelete'

const readExistingVersions = (sql: Sql, records: HistoryRecord[]): Promise<RecordVersion[]> =>
  queryRecords(
    sql,
    `WITH incoming_ids AS (SELECT value FROM json_each(?))
     SELECT json_set(body, '$.kind', 'night') AS body FROM nights WHERE id IN incoming_ids
     UNION ALL SELECT json_set(body, '$.kind', 'reading') FROM readings WHERE id IN incoming_ids
     UNION ALL SELECT body FROM deletions WHERE id IN incoming_ids`,
    JSON.stringify(records.map(({id}) => id))
  )

const saveRecords = async (sql: Sql, records: HistoryRecord[]): Promise<void> => {
  const upserts = records.flatMap(record => (isDeletion(record) ? [] : record))

  await saveNights(
    sql,
    upserts.filter(record => record.kind === 'night').map(({kind, ...night}) => night)
  )
  await saveReadings(
    sql,
    upserts.filter(record => record.kind === 'reading').map(({kind, ...reading}) => reading)
  )
  await sql.run(
    'DELETE FROM deletions WHERE id IN (SELECT value FROM json_each(?))',
    JSON.stringify(upserts.map(({id}) => id))
  )

  for (const deletion of records.filter(isDeletion)) await saveDeletion(sql, deletion)
}

/** Merges nights, readings and deletions into the database. Call it in a transaction. */
export const mergeHistory = async (
  sql: Sql,
  incoming: HistoryRecord[],
  deletionPolicy: DeletionPolicy
): Promise<Change[]> => {
  const existing = await readExistingVersions(sql, incoming)
  const existingByKey = new Map(existing.map(version => [getRecordKey(version), version]))

  // Set `updatedAt` after the deletion's, so that the record also overrides the marker on the server.
  const undeleteRecord = (record: HistoryRecord): HistoryRecord[] => {
    const version = existingByKey.get(getRecordKey(record))

    if (isDeletion(record)) return version ? [] : [record]
    if (!version || !isDeletion(version)) return [record]

    return [{...record, updatedAt: getNextUpdatedAt(version.updatedAt, Date.parse(record.updatedAt))}]
  }

  const newerRecords = selectNewerRecords(
    deletionPolicy === 'undelete' ? incoming.flatMap(undeleteRecord) : incoming,
    indexRanksByKey(existing)
  )

  await saveRecords(sql, newerRecords)

  return newerRecords.flatMap((record): Change[] => {
    const version = existingByKey.get(getRecordKey(record))
    const wasPresent = version !== undefined && !isDeletion(version)

    if (isDeletion(record)) return wasPresent ? [{kind: record.kind, effect: 'removed'}] : []

    return [{kind: record.kind, effect: wasPresent ? 'updated' : 'added'}]
  })
}
