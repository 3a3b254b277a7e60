import {DAY_MS} from '@constants/time'
import {Plan} from '@data/models/Entitlement'
import {Billing, Offer, PurchaseOutcome} from '@service/billing/Billing'
import {Services} from '@service/Services'
import {ignoreErrors} from '@utility/ignoreErrors'
import {toIso} from '@utility/wallClock'

const RECEIPT_KEY = 'sandbox.receipt'
const PLAN_DAYS = {yearly: 365, monthly: 30}

const OFFERS: Offer[] = [
  {plan: 'yearly', price: '$29.99', pricePerMonth: '$2.50'},
  {plan: 'monthly', price: '$4.99', pricePerMonth: '$4.99'}
]

export interface Receipt {
  premium: boolean
  plan: Plan
  expiresAt: string
  changedAt: number
}

interface SandboxBilling extends Billing {
  expireSubscription: () => Promise<void>
}

/** A `Billing` that charges nothing. When signed in, it syncs its receipt through the `sandboxPurchase` function. */
export const createSandboxBilling = (
  {clock, cloud, keyValueStorage, network}: Pick<Services, 'clock' | 'cloud' | 'keyValueStorage' | 'network'>,
  getNextOutcome: () => PurchaseOutcome = () => 'purchased'
): SandboxBilling => {
  let isSignedIn = false

  const requireNetwork = async (): Promise<void> => {
    if (!(await network.isOnline())) throw new Error('Sandbox billing request failed: network is offline')
  }

  const saveReceipt = async (premium: boolean, plan: Plan, days: number): Promise<void> => {
    const receipt: Receipt = {premium, plan, expiresAt: toIso(clock.now() + days * DAY_MS), changedAt: Date.now()}

    await keyValueStorage.setItem(RECEIPT_KEY, JSON.stringify(receipt))
  }

  cloud?.watchAccount(account => (isSignedIn = account !== null))

  return {
    getOffers: () => requireNetwork().then(() => OFFERS),
    restore: requireNetwork,
    expireSubscription: () => saveReceipt(false, 'monthly', 0),

    purchase: async plan => {
      await requireNetwork()
      if (getNextOutcome() === 'purchased') await saveReceipt(true, plan, PLAN_DAYS[plan])

      return getNextOutcome()
    },

    getEntitlement: async () => {
      await requireNetwork()

      const localReceipt: Receipt | null = JSON.parse((await keyValueStorage.getItem(RECEIPT_KEY)) ?? 'null')
      const accountReceipt = isSignedIn
        ? await ignoreErrors(() => cloud?.call<Receipt | null>('sandboxPurchase', {receipt: localReceipt}))
        : null

      const receipt = accountReceipt ?? localReceipt
      const checkedAt = toIso(clock.now())

      if (!receipt) return {premium: false, plan: null, expiresAt: null, checkedAt}

      return {
        premium: receipt.premium && receipt.expiresAt > checkedAt,
        plan: receipt.plan,
        expiresAt: receipt.expiresAt,
        checkedAt
      }
    }
  }
}
