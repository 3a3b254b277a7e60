import {expect, test} from './support/test'

test.use({viewport: {width: 1100, height: 880}})

test('Acceptance 12: a deleted night disappears from History and from the health store', async ({app, page}) => {
  const healthStore = page.getByLabel('Health store entries')

  await app.launch({history: {days: 2}})
  await app.openTab('Settings')
  await page.getByRole('switch', {name: 'Health sync'}).click()
  await expect(healthStore).toContainText('Sleep 2027-01-07')
  await app.openTab('History')
  await app.tap(/Thu 7 Jan/, 'Delete night', 'Delete')
  await expect(page.getByRole('button', {name: /asleep$/})).toHaveText([/Wed 6 Jan/])
  await expect(healthStore).not.toContainText('Sleep 2027-01-07')
  await expect(healthStore).toContainText('Sleep 2027-01-06')
})

test('withdrawn access turns the toggle off with a notice', async ({app, page}) => {
  await app.launch({settings: {healthSync: true}})
  await app.openTab('Settings')
  await app.setSimulation({healthAccess: 'denied'})
  await app.expectText('Health access was denied, so sync is off.')
  await expect(page.getByRole('switch', {name: 'Health sync'})).not.toBeChecked()
})
