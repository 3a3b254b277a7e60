import {readFileSync} from 'node:fs'

import {TestDevice} from '@test/TestDevice'

const readFixture = name => readFileSync(`test/fixtures/version1/${name}`, 'utf8')

const SNAPSHOT_TEXT = readFixture('snapshot.json')
const SETTINGS_TEXT = readFixture('settings.json')
const EXPECTED_RECORDS = JSON.parse(SNAPSHOT_TEXT).records.filter(({kind}) => kind !== 'preference')

describe('format version 1', () => {
  let device

  beforeEach(async () => {
    device = await TestDevice.launch({
      databaseDump: readFixture('database.sql'),
      keyValues: {'lullwake.settings': SETTINGS_TEXT, 'lullwake.entitlement': readFixture('entitlement.json')},
      simulation: {isOnline: false}
    })
  })

  test('the database opens with all its records', async () => {
    expect(await device.readRecords()).toMatchObject(EXPECTED_RECORDS)
  })

  test('the open night resumes', () => {
    expect(device.getState('night').activeNight).toMatchObject({
      night: {alarm: {time: '06:45'}},
      epochs: [{index: 0}, {index: 1}, {index: 2}]
    })
  })

  test('the settings open with all their fields', () => {
    expect(device.getState('settings').settings).toMatchObject(JSON.parse(SETTINGS_TEXT).state)
  })

  test('the cached entitlement opens', () => {
    expect(device.getState('premium').access).toBe('premium')
  })

  test('the snapshot file restores on a new device', async () => {
    const newDevice = await TestDevice.launch()

    newDevice.files.nextPick = {text: SNAPSHOT_TEXT}
    await newDevice.getActions('transfer').restoreFromFile()
    expect(await newDevice.readRecords()).toMatchObject(EXPECTED_RECORDS)
  })
})

test('one invalid stored setting does not discard the others', async () => {
  const device = await TestDevice.launch({
    keyValues: {'lullwake.settings': SETTINGS_TEXT.replace('"volume":0.4', '"volume":"loud"')}
  })

  expect(device.getState('settings').settings).toMatchObject({volume: 0.6, alarmTime: '06:45'})
})
