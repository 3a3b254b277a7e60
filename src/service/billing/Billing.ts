import {Entitlement, Plan} from '@data/models/Entitlement'

export interface Offer {
  plan: Plan
  /** Localised by the store, such as "$29.99". */
  price: string
  pricePerMonth: string
}

export type PurchaseOutcome = 'purchased' | 'cancelled' | 'refused'

/** The app stores' billing. Every call rejects when the store cannot be reached. */
export interface Billing {
  getOffers: () => Promise<Offer[]>
  purchase: (plan: Plan) => Promise<PurchaseOutcome>
  /** Restores earlier purchases. Call `getEntitlement` for the result. */
  restore: () => Promise<void>
  getEntitlement: () => Promise<Entitlement>
}
