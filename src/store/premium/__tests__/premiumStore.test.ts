import {DAY_MS} from '@constants/time'
import {TestDevice} from '@test/TestDevice'

const launchSubscribed = async () => {
  const device = await TestDevice.launch()

  await device.getActions('premium').purchasePlan('monthly')

  return device
}

test.each([
  [{purchaseOutcome: 'purchased'}, 'unlocked', 'premium'],
  [{purchaseOutcome: 'cancelled'}, 'cancelled', 'free'],
  [{purchaseOutcome: 'refused'}, 'refused', 'free'],
  [{isOnline: false}, 'offline', 'free']
])('a purchase with %j is %s', async (simulation, expectedOutcome, expectedAccess) => {
  const device = await TestDevice.launch({simulation})

  expect(await device.getActions('premium').purchasePlan('yearly')).toBe(expectedOutcome)
  expect(device.getState('premium').access).toBe(expectedAccess)
})

test.each([
  ['is valid for 3 days', 3 * DAY_MS, 'premium'],
  ['expires after 3 days', 3 * DAY_MS + 1, 'lapsed']
])('offline, the cached entitlement %s', async (_, downtimeMs, expected) => {
  const device = await launchSubscribed()

  await device.setSimulation({isOnline: false})
  await device.relaunch(downtimeMs)
  expect(device.getState('premium').access).toBe(expected)
})

test('the entitlement is read again on return to the foreground', async () => {
  const device = await launchSubscribed()

  await device.setSimulation({isInBackground: true})
  device.clock.shift(31 * DAY_MS)
  await device.setSimulation({isInBackground: false})
  expect(device.getState('premium').access).toBe('lapsed')
})

test('an entitlement that expired offline is valid again once the network returns', async () => {
  const device = await launchSubscribed()

  await device.setSimulation({isOnline: false})
  await device.relaunch(4 * DAY_MS)
  await device.setSimulation({isOnline: true})
  expect(device.getState('premium').access).toBe('premium')
})

test('a build without Billing ignores a cached entitlement', async () => {
  const device = await launchSubscribed()

  device.overrides = {billing: null}
  await device.relaunch()
  expect(device.getState('premium').access).toBe('free')
})
