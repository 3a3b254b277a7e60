import {createStore, Mutate, StoreApi} from 'zustand'
import {createJSONStorage, persist} from 'zustand/middleware'

import {AccessLevel, getAccessLevel} from '@analysis/premium/getAccessLevel'
import {entitlementDecoder} from '@data/decoders/entitlementDecoder'
import {Entitlement, Plan} from '@data/models/Entitlement'
import {Billing} from '@service/billing/Billing'
import {Services} from '@service/Services'
import {createQueue} from '@utility/createQueue'
import {ignoreErrors} from '@utility/ignoreErrors'

export type CheckoutOutcome = 'unlocked' | 'cancelled' | 'refused' | 'pending' | 'nothingToRestore' | 'offline'

interface PremiumState {
  /** Cached result of `Billing.getEntitlement`. It gates local screens only, and is never sent to the server. */
  entitlement: Entitlement | null
  access: AccessLevel
  actions: {
    refreshEntitlement: () => Promise<void>
    purchasePlan: (plan: Plan) => Promise<CheckoutOutcome>
    restorePurchases: () => Promise<CheckoutOutcome>
  }
}

export type PremiumStore = Mutate<StoreApi<PremiumState>, [['zustand/persist', unknown]]>

export const createPremiumStore = ({billing, clock, keyValueStorage}: Services): PremiumStore => {
  const enqueue = createQueue()

  const toEntitlementState = (entitlement: Entitlement | null): Pick<PremiumState, 'entitlement' | 'access'> => ({
    entitlement,
    access: getAccessLevel(entitlement, clock.now())
  })

  const callBilling = async <Result>(task: (client: Billing) => Promise<Result>): Promise<Result | 'offline'> =>
    (billing && (await ignoreErrors(() => task(billing)))) ?? 'offline'

  return createStore<PremiumState>()(
    persist(
      (set, get) => {
        const fetchIsPremium = (client: Billing): Promise<boolean> =>
          enqueue(async () => {
            set(toEntitlementState(await client.getEntitlement()))

            return get().access === 'premium'
          })

        return {
          ...toEntitlementState(null),

          actions: {
            refreshEntitlement: async () => {
              if ((await callBilling(fetchIsPremium)) === 'offline') set(toEntitlementState(get().entitlement))
            },

            purchasePlan: plan =>
              callBilling(async client => {
                const outcome = await client.purchase(plan)

                if (outcome !== 'purchased') return outcome

                return (await fetchIsPremium(client)) ? 'unlocked' : 'pending'
              }),

            restorePurchases: () =>
              callBilling(async client => {
                await client.restore()

                return (await fetchIsPremium(client)) ? 'unlocked' : 'nothingToRestore'
              })
          }
        }
      },
      {
        name: 'lullwake.entitlement',
        version: 1,
        storage: createJSONStorage(() => keyValueStorage),
        skipHydration: true,
        partialize: ({entitlement}): unknown => entitlement,
        merge: (stored, state) => ({
          ...state,
          ...toEntitlementState(billing && entitlementDecoder.is(stored) ? stored : null)
        })
      }
    )
  )
}
