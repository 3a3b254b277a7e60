import {expect, test} from './support/test'

test('Acceptance 8: the Month tab opens the Paywall, and shows charts after a purchase', async ({app, page}) => {
  await app.launch({history: {days: 7}})
  await app.openTab('History', 'Month')
  await app.expectText('Lullwake Premium', 'Renews at $29.99 a year')
  await app.tap('Subscribe')
  await expect(page.getByRole('tab', {name: 'Month', selected: true})).toBeVisible()
  await expect(page.getByRole('img', {name: /^Time asleep.*7 of 7 nights/})).toBeVisible()
})

for (const [simulation, button, message] of [
  [{purchaseOutcome: 'cancelled'}, 'Subscribe', 'Purchase cancelled'],
  [{purchaseOutcome: 'refused'}, 'Subscribe', 'The store refused the purchase'],
  [{isOnline: false}, 'Restore purchases', 'No connection, try later'],
  [{}, 'Restore purchases', 'There is no active subscription to restore']
] as const) {
  test(`the Paywall reports "${message}" and unlocks nothing`, async ({app, page}) => {
    await app.launch({simulation})
    await app.openTab('History', 'Week')
    await app.tap(button)
    await app.expectText(message)
    await app.tap('Close')
    await expect(page.getByRole('tab', {name: 'Nights', selected: true})).toBeVisible()
  })
}

test('a build without Billing says that purchases are unavailable', async ({app}) => {
  await app.launch({simulation: {isMinimalBuild: true}})
  await app.openTab('History', 'Week')
  await app.expectText('Purchases are unavailable')
})

test.describe('after a lapse', () => {
  test.beforeEach(async ({app, page}) => {
    await app.launch({history: {days: 10}, isPremium: true, settings: {soundscapeId: 'fireside'}})
    await page.evaluate(() => harness.expirePremium())
  })

  test('7 nights are listed, and renewal lists the rest', async ({app, page}) => {
    const rows = page.getByRole('button', {name: /asleep$/})

    await app.openTab('History')
    await expect(rows).toHaveCount(7)
    await app.tap(/^3 older nights are kept/, 'Subscribe')
    await expect(rows).toHaveCount(10)
  })

  test('a premium soundscape reverts to the default until renewal', async ({app, page}) => {
    await app.expectText('Soft rain')
    await page.evaluate(() => harness.grantPremium())
    await app.expectText('Fireside')
  })
})
