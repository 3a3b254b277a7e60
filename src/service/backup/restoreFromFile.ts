import {SnapshotError} from '@data/decoders/parseSnapshot'

import {MAX_FILE_BYTES} from '../files/Files'
import {Services} from '../Services'
import {mergeSnapshot, RestoreResult} from './mergeSnapshot'

/** Resolves to null if the user cancels the picker. */
export const restoreFromFile = async ({database, files}: Services): Promise<RestoreResult | null> => {
  // Accept any MIME type, because document providers report JSON files inconsistently.
  const file = await files.pick(['*/*'])

  if (!file) return null
  if ((file.size ?? 0) > MAX_FILE_BYTES) throw new SnapshotError('tooLarge')

  return mergeSnapshot(database, [await files.readText(file)], null)
}
