import {pickFile, readSharedFile} from './support/files'
import {expect, test} from './support/test'

test.beforeEach(async ({app}) => {
  await app.launch({history: {days: 10}})
  await app.openTab('Settings')
})

test('the CSV diary includes locked nights', async ({app, page}) => {
  await page.evaluate(() => harness.expirePremium())
  expect(String(await readSharedFile(app, /^Export sleep diary/)).match(/Europe\/Berlin/g)).toHaveLength(10)
})

test('an exported file restores everything after Delete all data', async ({app}) => {
  const expected = await app.readRecords('nights')
  const snapshot = await readSharedFile(app, /^Export everything/)

  await app.tap('Delete all data')
  await app.expectText('This deletes from this phone:')
  await app.tap('Delete all data', 'Delete everything', 'Next', 'Next', 'Next', 'Get started')
  await app.expectText('No nights yet.')
  await app.openTab('Settings')
  await pickFile(app, /^Restore from a file/, 'snapshot.json', snapshot)
  await app.expectText('Added 10 nights and 10 pulse readings.')
  expect(await app.readRecords('nights')).toEqual(expected)
})

test('a truncated file is rejected with its cause', async ({app}) => {
  const snapshot = await readSharedFile(app, /^Export everything/)

  await pickFile(app, /^Restore from a file/, 'snapshot.json', snapshot.subarray(0, 5000))
  await app.expectText('Nothing was changed', 'That file is cut short')
})
