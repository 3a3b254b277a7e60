import {createHash} from 'node:crypto'

import {DocumentReference, getFirestore} from 'firebase-admin/firestore'
import {HttpsError} from 'firebase-functions/https'

import {HOUR_MS, MINUTE_MS} from '@constants/time'

// An IP address can be spoofed or shared, so there is also a global limit.
const MAILS_PER_HOUR = {sender: 5, global: 200}

// Longer than the function's timeout, so an older lease belongs to a crashed invocation.
const LEASE_MS = 2 * MINUTE_MS

/** Acquires an exclusive lease to mail feedback `id`, subject to the rate limits. Null if it is already sent. */
export const acquireFeedbackLease = (id: string, sender: string): Promise<DocumentReference | null> => {
  const firestore = getFirestore()
  const now = Date.now()
  const hour = Math.floor(now / HOUR_MS)

  const getCounterRef = (name: string): DocumentReference =>
    firestore.collection('feedbackLimits').doc(createHash('sha256').update(`${hour} ${name}`).digest('hex'))

  return firestore.runTransaction(async transaction => {
    const [lease, ...counters] = await transaction.getAll(
      firestore.collection('feedback').doc(id),
      getCounterRef(`from ${sender}`),
      getCounterRef('everyone')
    )

    const counts = counters.map((counter): number => counter.get('count') ?? 0)

    if (lease.get('isSent')) return null
    if (now - lease.get('claimedAt') < LEASE_MS)
      throw new HttpsError('aborted', `Another invocation holds the lease for feedback ${id}`)

    if (counts[0] >= MAILS_PER_HOUR.sender || counts[1] >= MAILS_PER_HOUR.global) {
      throw new HttpsError('resource-exhausted', 'Hourly feedback rate limit exceeded')
    }

    counters.forEach(({ref}, index) =>
      transaction.set(ref, {count: counts[index] + 1, expireAt: new Date(now + HOUR_MS)})
    )
    transaction.set(lease.ref, {claimedAt: now})

    return lease.ref
  })
}
