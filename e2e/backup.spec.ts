import {createAccount, signIn} from './support/account'
import {AppDriver} from './support/AppDriver'
import {expect, test} from './support/test'

const readHistory = app => Promise.all(['nights', 'night_epochs', 'readings'].map(table => app.readRecords(table)))

// The server checks the subscription's expiry against the real clock.
const launchSubscriber = async app => {
  await app.launch({now: new Date().toJSON(), history: {days: 3}, isPremium: true})

  return createAccount(app)
}

test('Acceptance 9: after backup, reinstall and restore, 3 nights reappear identical', async ({app, browser}) => {
  const email = await launchSubscriber(app)

  await app.tap(/^Backup now/)
  await app.expectText('Last backup')

  const reinstalled = new AppDriver(await browser.newPage())

  await reinstalled.launch({now: new Date().toJSON()})
  await signIn(reinstalled, email)
  await reinstalled.tap('Restore')
  await reinstalled.expectText('Restore from the cloud?')
  await reinstalled.tap('Restore')
  await reinstalled.expectText('Added 3 nights and 3 pulse readings.')
  expect(await readHistory(reinstalled)).toEqual(await readHistory(app))
  await reinstalled.tap('OK')
  await reinstalled.openTab('History')
  await expect(reinstalled.page.getByRole('button', {name: /asleep$/})).toHaveCount(3)
  await reinstalled.page.close()
})

test('Acceptance 10: offline, Backup now says "No connection, try later" and changes nothing', async ({app}) => {
  await launchSubscriber(app)

  const expected = await readHistory(app)

  await app.setSimulation({isOnline: false})
  await app.tap(/^Backup now/)
  await app.expectText('No connection, try later', 'No backup from this phone yet')
  expect(await readHistory(app)).toEqual(expected)
})

test('a backup whose request fails can be retried', async ({app, context}) => {
  await launchSubscriber(app)
  await context.setOffline(true)
  await app.tap(/^Backup now/)
  await app.expectText('No connection, try later')
  await context.setOffline(false)
  await app.tap(/^Backup now/)
  await app.expectText('Last backup')
})

test('a backup to a different account asks first', async ({app}) => {
  await launchSubscriber(app)
  await app.tap(/^Backup now/)
  await app.expectText('Last backup')
  await app.tap(/^Account/, 'Sign out')
  await createAccount(app)
  await app.tap(/^Backup now/)
  await app.expectText('Back up to a different account?')
})

test('Backup now leads a signed-out user to sign-in', async ({app, page}) => {
  await app.launch()
  await app.openTab('Settings')
  await app.tap(/^Backup now/)
  await expect(page.getByRole('heading', {name: 'Sign in'})).toBeVisible()
})

test('a lapsed subscriber is told that the backup is kept, and led to the Paywall', async ({app, page}) => {
  await launchSubscriber(app)
  await page.evaluate(() => harness.expirePremium())
  await app.expectText('Your backup is kept.')
  await app.tap(/^Backup now/, 'Subscribe')
  await app.expectText('Last backup')
})
