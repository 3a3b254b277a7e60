import {serialiseSnapshot} from '@data/converters/serialiseSnapshot'
import {PreferenceRecord} from '@data/models/Snapshot'

import {markSent} from './markSent'
import {countUnsent, readRecordPages} from './readRecordPages'
import {Cloud} from '../cloud/Cloud'
import {Database} from '../database/Database'

/** Uploads unsent records page by page. An interrupted backup resumes at the next call. */
export const backUpToCloud = async (
  cloud: Cloud,
  database: Database,
  preferences: PreferenceRecord[],
  onProgress: (progress: number) => void
): Promise<void> => {
  const sendPage = async (records: string[]): Promise<string> =>
    (await cloud.call<{backupId: string}>('backupSnapshot', {snapshot: serialiseSnapshot(records)})).backupId

  const backupId = await sendPage(preferences.map(record => JSON.stringify(record)))
  const totalCount = await countUnsent(database, backupId)
  let sentCount = 0

  await readRecordPages(database, backupId, async rows => {
    const pageBackupId = await sendPage(rows.map(({body}) => body))

    if (pageBackupId !== backupId) throw new Error(`backupId changed from ${backupId} to ${pageBackupId} during upload`)

    await markSent(database, backupId, rows)
    sentCount += rows.length
    onProgress(Math.min(1, sentCount / totalCount))
  })
}
