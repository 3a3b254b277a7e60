import {CallableRequest, HttpsError} from 'firebase-functions/https'

import {getEntitlementRef} from './documents'

/** Returns the user id from the verified ID token. No function accepts a user id as input. */
export const requireUser = ({auth}: CallableRequest<unknown>): string => {
  if (!auth) throw new HttpsError('unauthenticated', 'The request has no valid ID token')

  return auth.uid
}

export const requireSubscriber = async (request: CallableRequest<unknown>): Promise<string> => {
  const userId = requireUser(request)
  const entitlement = await getEntitlementRef(userId).get()
  const isPaid = entitlement.get('premium') === true && Date.parse(entitlement.get('expiresAt')) > Date.now()

  if (!isPaid) throw new HttpsError('permission-denied', `User ${userId} has no active premium entitlement`)

  return userId
}
