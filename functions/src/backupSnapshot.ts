import {randomUUID} from 'node:crypto'

import {getFirestore} from 'firebase-admin/firestore'
import {HttpsError, onCall} from 'firebase-functions/https'

import {getRecordKey, selectNewerRecords, getVersionRank} from '@data/converters/mergeRecords'
import {parseSnapshot, SnapshotError} from '@data/decoders/parseSnapshot'
import {PAGE_LIMITS, SnapshotRecord} from '@data/models/Snapshot'

import {getBackupRef, getRecordsRef} from './documents'
import {requireSubscriber} from './guards'

const parsePage = (text: unknown): SnapshotRecord[] => {
  try {
    if (typeof text !== 'string') throw new SnapshotError('unknownFormat')
    if (text.length > PAGE_LIMITS.characters) throw new SnapshotError('tooLarge')

    const records = parseSnapshot(text)

    if (records.length > PAGE_LIMITS.records) throw new SnapshotError('tooLarge')

    return records
  } catch (error) {
    if (!(error instanceof SnapshotError)) throw error

    throw new HttpsError('invalid-argument', error.message, {code: error.code})
  }
}

/** Atomically merges one snapshot page into the caller's backup. */
export const backupSnapshot = onCall(
  {memory: '512MiB', concurrency: 8},
  async (request): Promise<{backupId: string}> => {
    const userId = await requireSubscriber(request)
    const records = parsePage(request.data?.snapshot)
    const documents = records.map(record => getRecordsRef(userId).doc(getRecordKey(record)))

    return getFirestore().runTransaction(async transaction => {
      const [backup, ...existing] = await transaction.getAll(getBackupRef(userId), ...documents, {
        fieldMask: ['backupId', 'rank']
      })

      const backupId: string = backup.get('backupId') ?? randomUUID()

      if (!backup.exists) transaction.set(backup.ref, {backupId})

      for (const record of selectNewerRecords(
        records,
        new Map(existing.map(document => [document.id, document.get('rank')]))
      )) {
        transaction.set(getRecordsRef(userId).doc(getRecordKey(record)), {
          rank: getVersionRank(record),
          body: JSON.stringify(record)
        })
      }

      return {backupId}
    })
  }
)
