import {randomUUID} from 'node:crypto'

import {findMails} from '@test/server/findMails'

import {expect, test} from './support/test'

test('feedback written offline is mailed once, after a restart', async ({app, page}) => {
  const text = `Feedback ${randomUUID()}`

  await app.launch({simulation: {isOnline: false}})
  await app.openTab('Settings')
  await app.tap('Send feedback')
  await page.getByRole('textbox').fill(text)
  await app.getButton('Send').dblclick()
  await app.expectText('It will be sent when there is a connection.')
  await page.reload()
  await app.expectText('Wake me at')
  expect(findMails(text)).toEqual([])
  await app.setSimulation({isOnline: true})
  await expect.poll(() => findMails(text)).toHaveLength(1)
  await page.evaluate(() => harness.app.stores.feedback.getState().actions.sendQueued())
  expect(findMails(text)).toHaveLength(1)
})

test('a draft survives leaving the form', async ({app, page}) => {
  await app.launch()
  await app.openTab('Settings')
  await app.tap('Send feedback')
  await page.getByRole('textbox').fill('Half a thought')
  await app.tap('Back', 'Send feedback')
  await expect(page.getByRole('textbox')).toHaveValue('Half a thought')
})
