import {randomUUID} from 'node:crypto'

import {findMails} from '@test/server/findMails'
import {createUser} from '@test/server/users'

let cloud
let id

beforeEach(async () => {
  cloud = (await createUser()).cloud
  id = randomUUID()
})

test('mails the text as a plain-text body to the fixed recipient', async () => {
  await cloud.call('sendFeedback', {id, text: `${id}\r\nBcc: other@example.com`})

  const [{to, message}] = findMails(id)
  const [headers] = message.split('\r\n\r\n')

  expect(to).toEqual(['feedback@lullwake.example'])
  expect(headers).toContain('Content-Type: text/plain')
  expect(headers).not.toContain('other@example.com')
})

test('a retry sends no second mail', async () => {
  await cloud.call('sendFeedback', {id, text: id})
  await cloud.call('sendFeedback', {id, text: id})
  expect(findMails(id)).toHaveLength(1)
})

test.each([
  ['9 characters', 'x'.repeat(9)],
  ['2,001 characters', 'x'.repeat(2001)],
  ['only spaces', ' '.repeat(20)]
])('rejects a text of %s', async (_, text) => {
  await expect(cloud.call('sendFeedback', {id, text})).rejects.toMatchObject({code: 'functions/invalid-argument'})
})

test('limits the mails of one sender', async () => {
  const sendBurst = async () => {
    // More than twice the hourly limit, in case the hour changes during the test.
    for (let count = 0; count < 11; count++) await cloud.call('sendFeedback', {id: randomUUID(), text: id})
  }

  await expect(sendBurst()).rejects.toMatchObject({code: 'functions/resource-exhausted'})
  expect(findMails(id).length).toBeGreaterThanOrEqual(5)
})
