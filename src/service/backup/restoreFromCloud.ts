import {RestorePage} from '@data/models/Snapshot'

import {mergeSnapshot, RestoreResult} from './mergeSnapshot'
import {Cloud} from '../cloud/Cloud'
import {Database} from '../database/Database'

/** Downloads all pages before merging, so that a network failure changes nothing. Null if there is no backup. */
export const restoreFromCloud = async (
  cloud: Cloud,
  database: Database,
  onProgress: (progress: number) => void
): Promise<RestoreResult | null> => {
  let page = await cloud.call<RestorePage>('restoreSnapshot')
  const {backupId, pageCount} = page
  const pages = [page.snapshot]

  while (page.nextCursor) {
    onProgress(Math.min(1, pages.length / (pageCount ?? 1)))
    page = await cloud.call<RestorePage>('restoreSnapshot', {after: page.nextCursor})
    pages.push(page.snapshot)
  }

  return backupId ? mergeSnapshot(database, pages, backupId) : null
}
