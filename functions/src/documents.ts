import {CollectionReference, DocumentReference, getFirestore} from 'firebase-admin/firestore'

/** Holds `{premium, plan, expiresAt}`. Only server code that has verified a store receipt may write it. */
export const getEntitlementRef = (userId: string): DocumentReference =>
  getFirestore().collection('entitlements').doc(userId)

/** Holds `{backupId}`, which is regenerated after the backup is deleted. */
export const getBackupRef = (userId: string): DocumentReference => getFirestore().collection('backups').doc(userId)

/** Holds `{rank, body}` for each snapshot record. `body` is serialised JSON. */
export const getRecordsRef = (userId: string): CollectionReference => getBackupRef(userId).collection('records')
