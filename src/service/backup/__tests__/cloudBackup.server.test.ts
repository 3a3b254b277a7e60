import {openDemoCloud} from '@dev/backend/openDemoCloud'
import {deleteAllData} from '@store/deleteAllData'
import {createSubscriber} from '@test/server/users'
import {TestDevice} from '@test/TestDevice'

let user
let first
let second

const launchSignedIn = async ({credentials}) => {
  const device = await TestDevice.launch({services: {cloud: openDemoCloud()}})

  await device.getActions('account').authenticate('signIn', credentials)

  return device
}

const backUp = device => device.getActions('transfer').backUp(device.services.cloud, user.userId)
const restoreBackup = device => device.getActions('transfer').restoreFromCloud(device.services.cloud, user.userId)

const countUploadedNights = async device => {
  const call = jest.spyOn(device.services.cloud, 'call').mockClear()

  await backUp(device)

  const pages = call.mock.calls
    .filter(([name]) => name === 'backupSnapshot')
    .map(([, {snapshot}]) => JSON.parse(snapshot))

  return pages.flatMap(({records}) => records).filter(({kind}) => kind === 'night').length
}

const failAfterCalls = ({services: {cloud}}, successCount) => {
  const {call} = cloud
  let callCount = 0

  cloud.call = (...request) =>
    callCount++ === successCount ? Promise.reject(new Error('Injected failure')) : call(...request)
}

beforeEach(async () => {
  user = await createSubscriber()
  first = await launchSignedIn(user)
  second = await launchSignedIn(user)
  await first.loadHistory(3)
  await backUp(first)
})

test('a backup from an empty device erases nothing', async () => {
  await backUp(second)
  await restoreBackup(second)
  expect(await second.readRecords()).toEqual(await first.readRecords())
})

test('default settings do not override backed-up ones', async () => {
  first.getActions('settings').setPreferences({goalMin: 420})
  await backUp(first)
  await backUp(second)
  await restoreBackup(second)
  expect(second.getState('settings').settings.goalMin).toBe(420)
})

test('two devices converge on the same nights', async () => {
  await second.loadHistory(2)
  await backUp(second)
  await restoreBackup(first)
  await restoreBackup(second)
  expect(await first.readNights()).toHaveLength(5)
  expect(await second.readRecords()).toEqual(await first.readRecords())
})

test('the newer edit wins, even if it is uploaded first', async () => {
  const [{id}] = await first.readNights()

  await restoreBackup(second)
  second.clock.shift(60_000)
  await first.getActions('history').saveDiary(id, {mood: null, tags: [], note: 'Older'})
  await second.getActions('history').saveDiary(id, {mood: null, tags: [], note: 'Newer'})
  await backUp(second)
  await backUp(first)
  expect(await restoreBackup(first)).toBe('Updated 1 night.')
  expect((await first.readNights())[0].note).toBe('Newer')
})

describe('a deleted night', () => {
  beforeEach(async () => {
    await restoreBackup(second)
    await first.getActions('history').removeRecord('night', (await first.readNights())[0].id)
  })

  test('is not restored', async () => {
    await restoreBackup(first)
    expect(await first.readNights()).toHaveLength(2)
  })

  test('is deleted on the other device too', async () => {
    await backUp(first)
    expect(await restoreBackup(second)).toBe('Removed 1 night.')
  })
})

test('a later backup uploads only the new night', async () => {
  await first.loadHistory(4)
  expect(await countUploadedNights(first)).toBe(1)
})

test('everything is uploaded again after another device deletes the backup', async () => {
  await deleteAllData(second, true)
  expect(await countUploadedNights(first)).toBe(3)
})

test('everything is uploaded to a different account', async () => {
  user = await createSubscriber()
  await first.getActions('account').authenticate('signIn', user.credentials)
  expect(await countUploadedNights(first)).toBe(3)
})

test('after Delete all data, a restore recovers everything', async () => {
  const expected = await first.readRecords()

  await deleteAllData(first, false)
  await backUp(first)
  await restoreBackup(first)
  expect(await first.readRecords()).toEqual(expected)
})

test('an interrupted backup resumes after its last page', async () => {
  await first.loadHistory(133)
  failAfterCalls(first, 2)
  await expect(backUp(first)).rejects.toThrow('Injected failure')
  expect(await countUploadedNights(first)).toBe(30)
  expect(await restoreBackup(second)).toBe('Added 133 nights and 133 pulse readings.')
})

test('an interrupted restore changes nothing', async () => {
  await first.loadHistory(60)
  await backUp(first)
  failAfterCalls(second, 1)
  await expect(restoreBackup(second)).rejects.toThrow('Injected failure')
  expect(await second.readRecords()).toEqual([])
})
