export const PLANS = ['yearly', 'monthly'] as const

export type Plan = (typeof PLANS)[number]

/** After a lapse `premium` is false and `expiresAt` is set. `expiresAt` is null for a user who never subscribed. */
export interface Entitlement {
  premium: boolean
  plan: Plan | null
  expiresAt: string | null
  checkedAt: string
}
