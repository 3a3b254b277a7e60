import {getFirestore} from 'firebase-admin/firestore'

import {getBackupRef} from './documents'

/** Deletes `backupId` first, so that clients re-upload everything even if the recursive delete is interrupted. */
export const wipeBackup = async (userId: string): Promise<void> => {
  await getBackupRef(userId).delete()
  await getFirestore().recursiveDelete(getBackupRef(userId))
}
