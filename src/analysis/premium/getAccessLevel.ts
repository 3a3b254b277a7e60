import {DAY_MS} from '@constants/time'
import {Entitlement} from '@data/models/Entitlement'

export type AccessLevel = 'free' | 'premium' | 'lapsed'

export const UNLOCKED_NIGHTS_AFTER_LAPSE = 7

const OFFLINE_GRACE_MS = 3 * DAY_MS

/** The single access rule. A cached entitlement is valid for `OFFLINE_GRACE_MS` after `checkedAt`. */
export const getAccessLevel = (entitlement: Entitlement | null, now: number): AccessLevel => {
  if (!entitlement) return 'free'
  if (!entitlement.premium) return entitlement.expiresAt === null ? 'free' : 'lapsed'

  return now - Date.parse(entitlement.checkedAt) <= OFFLINE_GRACE_MS ? 'premium' : 'lapsed'
}
