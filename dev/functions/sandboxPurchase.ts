import {onCall} from 'firebase-functions/https'

import {getEntitlementRef} from '../../functions/src/documents'
import {requireUser} from '../../functions/src/guards'
import type {Receipt} from '../fakes/createSandboxBilling'

/** Trusts the client's receipt, so it must never be deployed. Returns the account's newest receipt. */
export const sandboxPurchase = onCall<{receipt: Receipt | null}>(async (request): Promise<Receipt | null> => {
  const document = getEntitlementRef(requireUser(request))
  const existing = (await document.get()).data() as Receipt | undefined
  const {receipt} = request.data

  if (!receipt || (existing && existing.changedAt >= receipt.changedAt)) return existing ?? null

  await document.set(receipt)

  return receipt
})
