import {FieldPath} from 'firebase-admin/firestore'
import {HttpsError, onCall} from 'firebase-functions/https'

import {serialiseSnapshot} from '@data/converters/serialiseSnapshot'
import {createPatternDecoder} from '@data/decoders/primitives'
import {PAGE_LIMITS, RestorePage} from '@data/models/Snapshot'

import {getBackupRef, getRecordsRef} from './documents'
import {requireSubscriber} from './guards'

const cursorDecoder = createPatternDecoder(/^[a-z]+_[\w-]{1,40}$/)

/** Returns the page of the caller's backup that follows the cursor `after`. */
export const restoreSnapshot = onCall({memory: '512MiB', concurrency: 8}, async (request): Promise<RestorePage> => {
  const userId = await requireSubscriber(request)
  const after: unknown = request.data?.after ?? null

  if (after !== null && !cursorDecoder.is(after))
    throw new HttpsError('invalid-argument', '"after" must be the nextCursor of a previous page')

  const pageQuery = getRecordsRef(userId).orderBy(FieldPath.documentId()).limit(PAGE_LIMITS.records)

  const [backup, {docs}, total] = await Promise.all([
    getBackupRef(userId).get(),
    (after ? pageQuery.startAfter(after) : pageQuery).get(),
    after ? null : getRecordsRef(userId).count().get()
  ])

  return {
    backupId: backup.get('backupId') ?? null,
    snapshot: serialiseSnapshot(docs.map(document => document.get('body'))),
    nextCursor: docs.length === PAGE_LIMITS.records ? docs[docs.length - 1].id : null,
    pageCount: total && Math.ceil(total.data().count / PAGE_LIMITS.records)
  }
})
