import {deleteAllData} from '@store/deleteAllData'
import {TestDevice} from '@test/TestDevice'

let device

const exportSnapshot = async () => {
  await device.getActions('transfer').exportSnapshot()

  return device.files.sharedFiles.at(-1).text
}

const restoreText = (text, size = text.length) => {
  device.files.nextPick = {text, size}

  return device.getActions('transfer').restoreFromFile()
}

beforeEach(async () => {
  device = await TestDevice.launch()
  await device.loadHistory(3)
})

test.each([3, 1825])('export, Delete all data and restore give equal records with %i nights', async nightCount => {
  await device.loadHistory(nightCount)

  const toComparable = records => records.map(({epochs, ...record}) => ({...record, epochs: JSON.stringify(epochs)}))
  const expected = toComparable(await device.readRecords())
  const text = await exportSnapshot()

  await deleteAllData(device, false)
  expect(await device.readRecords()).toEqual([])
  await restoreText(text)
  expect(expected).toHaveLength(2 * nightCount)
  expect(toComparable(await device.readRecords())).toEqual(expected)
})

test('recovers a deleted night', async () => {
  const text = await exportSnapshot()
  const [night] = await device.readNights()

  await device.getActions('history').removeRecord('night', night.id)
  expect(await restoreText(text)).toBe('Added 1 night.')
  expect(await device.readNights()).toContainEqual({...night, updatedAt: expect.any(String)})
})

test('a deletion marker in the file deletes no local night', async () => {
  const textWithNight = await exportSnapshot()

  await device.getActions('history').removeRecord('night', (await device.readNights())[0].id)

  const textWithMarker = await exportSnapshot()

  await deleteAllData(device, false)
  await restoreText(textWithNight)
  await restoreText(textWithMarker)
  expect(await device.readNights()).toHaveLength(3)
})

test('keeps a newer local edit', async () => {
  const text = await exportSnapshot()
  const [{id}] = await device.readNights()

  await device.getActions('history').saveDiary(id, {mood: 1, tags: [], note: 'Newer'})
  await restoreText(text)
  expect((await device.readNights())[0].note).toBe('Newer')
})

describe('on another device', () => {
  let text

  beforeEach(async () => {
    device.getActions('settings').setPreferences({alarmTime: '05:30', textScale: 'xlarge'})
    device.getActions('settings').setFields({healthSync: true, song: {id: 'song', name: 'Sunrise'}})
    text = await exportSnapshot()
    device = await TestDevice.launch({now: '2027-01-01T12:00Z'})
  })

  test('restores preferences, but no device settings', async () => {
    await restoreText(text)
    expect(device.getState('settings').settings).toMatchObject({
      alarmTime: '05:30',
      textScale: 'xlarge',
      healthSync: false,
      song: null
    })
  })

  test('keeps an older alarm time that was set there', async () => {
    device.getActions('settings').setPreferences({alarmTime: '08:15'})
    await restoreText(text)
    expect(device.getState('settings').settings.alarmTime).toBe('08:15')
  })
})

test.each([
  ['a byte order mark', text => `\ufeff${text}`],
  ['CRLF line ends', text => text.replaceAll('\n', '\r\n')],
  ['indentation', text => JSON.stringify(JSON.parse(text), null, 2)]
])('accepts a file saved with %s', async (_, rewrite) => {
  const text = rewrite(await exportSnapshot())

  await deleteAllData(device, false)
  expect(await restoreText(text)).toBe('Added 3 nights and 3 pulse readings.')
})

test.each([
  ['empty', () => ''],
  ['truncated', text => text.slice(0, -200)],
  ['unknownFormat', () => 'Date,Went to bed'],
  ['unknownFormat', () => '{"name": "other"}'],
  ['newerFormat', text => text.replace('"formatVersion":1', '"formatVersion":2')],
  ['invalid', text => text.replace(/"bpm":\d+/, '"bpm":900')]
])('rejects a file as %s and changes nothing', async (code, rewrite) => {
  const text = rewrite(await exportSnapshot())

  await deleteAllData(device, false)
  await expect(restoreText(text)).rejects.toMatchObject({code})
  expect(await device.readRecords()).toEqual([])
})

test('rejects a file over 100 MB without reading it', async () => {
  const readText = jest.spyOn(device.files, 'readText')

  await expect(restoreText('', 100_000_001)).rejects.toMatchObject({code: 'tooLarge'})
  expect(readText).not.toHaveBeenCalled()
})
