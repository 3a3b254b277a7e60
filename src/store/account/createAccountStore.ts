import {createStore, StoreApi} from 'zustand'

import {Credentials, normaliseEmail} from '@service/account/credentials'
import {AccountErrorCode, toAccountErrorCode} from '@service/account/toAccountErrorCode'
import {Account, Cloud} from '@service/cloud/Cloud'
import {Services} from '@service/Services'

import {PremiumStore} from '../premium/createPremiumStore'

/** Null on success. */
type AccountResult = Promise<AccountErrorCode | null>

interface AccountState {
  account: Account | null
  actions: {
    authenticate: (method: 'signIn' | 'createAccount', credentials: Credentials) => AccountResult
    resetPassword: (email: string) => AccountResult
    signOut: () => AccountResult
    deleteAccount: (password: string) => AccountResult
  }
}

export type AccountStore = StoreApi<AccountState>

export const createAccountStore = ({cloud}: Services, premium: PremiumStore): AccountStore => {
  const {refreshEntitlement} = premium.getState().actions

  const runRequest = async (request: (client: Cloud) => Promise<unknown>): AccountResult =>
    cloud ? request(cloud).then(() => null, toAccountErrorCode) : 'refused'

  const store = createStore<AccountState>()((_, get) => ({
    account: null,

    actions: {
      // Also awaits the entitlement, so that a subscriber returns to unlocked screens.
      authenticate: (method, {email, password}) =>
        runRequest(client => client[method](normaliseEmail(email), password).then(refreshEntitlement)),
      signOut: () => runRequest(client => client.signOut()),

      resetPassword: async email => {
        const errorCode = await runRequest(client => client.sendPasswordReset(normaliseEmail(email)))

        // Report an unknown address as success, to prevent account enumeration.
        return errorCode === 'invalidCredentials' ? null : errorCode
      },

      deleteAccount: password =>
        runRequest(async client => {
          await client.signIn(get().account?.email ?? '', password)
          await client.call('deleteAccount')
          await client.signOut()
        })
    }
  }))

  cloud?.watchAccount(account => {
    store.setState({account})
    void refreshEntitlement()
  })

  return store
}
