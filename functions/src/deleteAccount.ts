import {getAuth} from 'firebase-admin/auth'
import {HttpsError, onCall} from 'firebase-functions/https'

import {MINUTE_MS, SECOND_MS} from '@constants/time'

import {getEntitlementRef} from './documents'
import {requireUser} from './guards'
import {wipeBackup} from './wipeBackup'

const RECENT_SIGN_IN_MS = 5 * MINUTE_MS

/** Deletes the Auth user last, so that the caller can retry an interrupted deletion. */
export const deleteAccount = onCall(async (request): Promise<void> => {
  const userId = requireUser(request)
  const signedInAt = (request.auth?.token.auth_time ?? 0) * SECOND_MS

  if (Date.now() - signedInAt > RECENT_SIGN_IN_MS)
    throw new HttpsError('failed-precondition', `auth_time is older than ${RECENT_SIGN_IN_MS} ms; reauthenticate`)

  await getEntitlementRef(userId).delete()
  await wipeBackup(userId)
  await getAuth().deleteUser(userId)
})
