import {MINUTE_MS} from '@constants/time'
import {TestDevice} from '@test/TestDevice'

let device
let records

const enableSync = () => device.getActions('health').setSyncEnabled(true)
const getWrittenIds = () => Object.keys(device.simulation.getState().healthEntries).sort()
const getIds = selected => selected.map(({id}) => id).sort()

const deleteFirstNight = async () => {
  await device.getActions('history').removeRecord('night', records[0].id)
  await device.advanceTime(0)
}

beforeEach(async () => {
  device = await TestDevice.launch()
  await device.loadHistory(3)
  records = await device.readRecords()
})

test('nothing is written while sync is off', async () => {
  await device.relaunch()
  expect(getWrittenIds()).toEqual([])
})

test('enabling sync writes earlier nights and readings', async () => {
  await enableSync()
  expect(getWrittenIds()).toEqual(getIds(records))
})

test('syncing does not change the records', async () => {
  await enableSync()
  expect(await device.readRecords()).toEqual(records)
})

test('an unstaged night is not written', async () => {
  await enableSync()
  await device.startNight()
  await device.advanceTime(5 * MINUTE_MS)
  await device.endNight()
  expect(getWrittenIds()).toEqual(getIds(records))
})

test('deleting a night removes its health entry and no other', async () => {
  await enableSync()
  await deleteFirstNight()
  expect(getWrittenIds()).toEqual(getIds(records.slice(1)))
})

test('a failed write is retried after a relaunch', async () => {
  jest.spyOn(device.services.health, 'writeNight').mockRejectedValue(new Error('Injected failure'))
  await enableSync()
  expect(device.getState('health').notice).toBe('writeFailed')
  await device.relaunch()
  expect(getWrittenIds()).toEqual(getIds(records))
})

test('a failed removal is retried after a relaunch', async () => {
  await enableSync()
  jest.spyOn(device.services.health, 'remove').mockRejectedValue(new Error('Injected failure'))
  await deleteFirstNight()
  expect(getWrittenIds()).toContain(records[0].id)
  await device.relaunch()
  expect(getWrittenIds()).not.toContain(records[0].id)
})

test('a night that is restored before its removal has run stays in the health store', async () => {
  await enableSync()
  await device.getActions('transfer').exportSnapshot()
  jest.spyOn(device.services.health, 'remove').mockRejectedValue(new Error('Injected failure'))
  await deleteFirstNight()
  device.files.nextPick = device.files.sharedFiles[0]
  await device.getActions('transfer').restoreFromFile()
  await device.relaunch()
  expect(getWrittenIds()).toEqual(getIds(records))
})

test('deleting a night that was never written does not call the health store', async () => {
  const remove = jest.spyOn(device.services.health, 'remove')

  await deleteFirstNight()
  expect(remove).not.toHaveBeenCalled()
})

test.each(['denied', 'unavailable'])('sync stays off with a notice if access is %s', async healthAccess => {
  await device.setSimulation({healthAccess})
  await enableSync()
  expect(device.getState('settings').settings.healthSync).toBe(false)
  expect(device.getState('health').notice).toBe(healthAccess)
})

test('sync turns off with a notice if access is withdrawn', async () => {
  await enableSync()
  await device.setSimulation({healthAccess: 'denied'})
  await device.relaunch()
  expect(device.getState('settings').settings.healthSync).toBe(false)
  expect(device.getState('health').notice).toBe('denied')
})
