import {randomUUID} from 'node:crypto'

import {openDemoCloud} from '@dev/backend/openDemoCloud'

export const createUser = async () => {
  const cloud = openDemoCloud()
  const credentials = {email: `${randomUUID()}@example.com`, password: 'a-long-password'}
  const {user} = await cloud.createAccount(credentials.email, credentials.password)

  return {cloud, credentials, userId: user.uid}
}

export const setEntitlement = (cloud, fields = {}) =>
  cloud.call('sandboxPurchase', {
    receipt: {premium: true, plan: 'yearly', expiresAt: '2999-01-01T00:00:00.000Z', changedAt: Date.now(), ...fields}
  })

export const createSubscriber = async () => {
  const user = await createUser()

  await setEntitlement(user.cloud)

  return user
}
