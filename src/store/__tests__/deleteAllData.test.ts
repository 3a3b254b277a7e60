import {DEFAULT_SETTINGS} from '@data/models/Settings'
import {TestDevice} from '@test/TestDevice'

import {deleteAllData} from '../deleteAllData'

let device

beforeEach(async () => {
  device = await TestDevice.launch()
  await device.loadHistory(3)
  device.files.nextPick = {uri: 'cache/song', name: 'Sunrise.mp3', size: 1000}
  await device.getActions('sound').pickSong()
  await device.getActions('health').setSyncEnabled(true)
  await device.getActions('feedback').submit('This is still queued.')
  await device.getActions('history').removeRecord('night', (await device.readNights())[0].id)
  await device.setSimulation({secondAlarms: [1]})
})

test('empties every table, including the deletion markers', async () => {
  const {database} = device.services

  await deleteAllData(device, false)

  for (const {name} of await database.all("SELECT name FROM sqlite_schema WHERE type = 'table'")) {
    expect({[name]: await database.all(`SELECT * FROM ${name}`)}).toEqual({[name]: []})
  }
})

test('resets the stored settings', async () => {
  await deleteAllData(device, false)
  await device.relaunch()
  expect(device.getState('settings').settings).toEqual(DEFAULT_SETTINGS)
})

test('removes the song, the scheduled alarms and the health entries', async () => {
  await deleteAllData(device, false)
  expect(device.mediaStore.urisById.size).toBe(0)
  expect(device.simulation.getState().secondAlarms).toEqual([])
  expect(device.simulation.getState().healthEntries).toEqual({})
})

test('reports health entries that it could not remove', async () => {
  await device.setSimulation({healthAccess: 'denied'})
  expect(await deleteAllData(device, false)).toBe('healthPending')
})

test('deletes nothing if the cloud backup cannot be deleted', async () => {
  device.services.cloud = {call: () => Promise.reject(new Error('Injected failure'))}
  expect(await deleteAllData(device, true)).toBe('offline')
  expect(await device.readNights()).toHaveLength(2)
})
