import fc from 'fast-check'

import {getNextUpdatedAt} from '../getNextUpdatedAt'
import {getRecordKey, indexRanksByKey, selectNewerRecords} from '../mergeRecords'

const versionFields = {
  kind: fc.constant('night'),
  id: fc.constantFrom('a', 'b', 'c'),
  updatedAt: fc.constantFrom('2027-01-01T00:00:00.000Z', '2027-01-02T00:00:00.000Z', '2027-01-03T00:00:00.000Z')
}

const snapshots = fc.array(
  fc.oneof(
    fc.record({...versionFields, note: fc.string()}),
    fc.record({...versionFields, isDeleted: fc.constant(true)})
  )
)

const mergeAll = (...incomingSnapshots) => {
  const recordsByKey = {}

  for (const incoming of incomingSnapshots) {
    const newer = selectNewerRecords(incoming, indexRanksByKey(Object.values(recordsByKey)))

    for (const record of newer) recordsByKey[getRecordKey(record)] = record
  }

  return recordsByKey
}

test('merging is idempotent', () => {
  fc.assert(
    fc.property(snapshots, snapshots, (first, second) => {
      expect(mergeAll(first, second, second, first)).toEqual(mergeAll(first, second))
    }),
    {seed: 1}
  )
})

test('merging is independent of order, also when timestamps tie', () => {
  fc.assert(
    fc.property(snapshots, snapshots, snapshots, (first, second, third) => {
      expect(mergeAll(third, [...first].reverse(), second)).toEqual(mergeAll(first, second, third))
    }),
    {seed: 1}
  )
})

test('merging keeps the newest version of each record', () => {
  fc.assert(
    fc.property(snapshots, snapshots, (first, second) => {
      const merged = mergeAll(first, second)

      return [...first, ...second].every(record => merged[getRecordKey(record)].updatedAt >= record.updatedAt)
    }),
    {seed: 1}
  )
})

test('an edit is newer than the version it replaces, even if the clock is behind', () => {
  expect(getNextUpdatedAt('2027-01-02T00:00:00.000Z', Date.parse('2026-01-01'))).toBe('2027-01-02T00:00:00.001Z')
})
