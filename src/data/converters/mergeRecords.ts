import {Night} from '../models/Night'
import {isDeletion, SnapshotRecord} from '../models/Snapshot'

/** Epochs are immutable, so merging does not need them. */
export type RecordVersion = SnapshotRecord | ({kind: 'night'} & Night)

export const getRecordKey = ({kind, id}: RecordVersion): string => `${kind}_${id}`

const getMutableFields = (record: RecordVersion): unknown => {
  if (isDeletion(record)) return {isDeleted: true}
  if (record.kind === 'night') return [record.note, record.mood, record.tags, record.heartRateId]

  return record.kind === 'preference' ? record.value : record.bpm
}

/** Returns a sort key for a record's versions: `updatedAt`, with the content as a deterministic tie-breaker. */
export const getVersionRank = (record: RecordVersion): string =>
  record.updatedAt + JSON.stringify(getMutableFields(record))

/**
 * The last-write-wins rule of the app and the server. Returns the records that outrank `existingRanks`, one per key.
 */
export const selectNewerRecords = <Incoming extends RecordVersion>(
  incoming: Incoming[],
  existingRanks: Map<string, string>
): Incoming[] => {
  const ranks = new Map(existingRanks)
  const newerRecords = new Map<string, Incoming>()

  for (const record of incoming) {
    const key = getRecordKey(record)
    const rank = getVersionRank(record)

    if (rank <= (ranks.get(key) ?? '')) continue

    ranks.set(key, rank)
    newerRecords.set(key, record)
  }

  return [...newerRecords.values()]
}

export const indexRanksByKey = (existing: RecordVersion[]): Map<string, string> =>
  new Map(existing.map(record => [getRecordKey(record), getVersionRank(record)]))
