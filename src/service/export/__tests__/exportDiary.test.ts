import Papa from 'papaparse'

import {MINUTE_MS} from '@constants/time'
import {TestDevice} from '@test/TestDevice'

let device

const exportText = async () => {
  await device.getActions('transfer').exportDiary()

  return device.files.sharedFiles[0].text
}

const exportRows = async () => Papa.parse(await exportText(), {header: true, skipEmptyLines: true}).data

const exportNote = async note => {
  await device.loadHistory(1)

  const [{id}] = await device.readNights()

  await device.getActions('history').saveDiary(id, {mood: null, tags: [], note})

  return (await exportRows())[0].Note
}

beforeEach(async () => {
  device = await TestDevice.launch()
})

test('exports every night once, across pages', async () => {
  await device.loadHistory(450)

  const dates = (await exportRows()).map(row => row.Date)

  expect(dates).toHaveLength(450)
  expect(new Set(dates).size).toBe(450)
})

test('starts with a byte order mark', async () => {
  expect(await exportText()).toMatch(/^\ufeffDate,/)
})

test('writes local times, and empty cells for unmeasured values', async () => {
  await device.startNight()
  await device.advanceTime(5 * MINUTE_MS)
  await device.endNight()
  expect(await exportRows()).toMatchObject([
    {'Went to bed': '2027-01-07 23:00', 'Asleep (min)': '', 'Quality (%)': '', Remark: 'insufficient data'}
  ])
})

test.each(['Café, then "tea"; später', 'Two\nlines'])('preserves the note %j', async note => {
  expect(await exportNote(note)).toBe(note)
})

test.each(['=1+1', '+49 30', '-3 outside', '@home', '=A1\nsecond line', ' =1'])(
  'escapes the note %j as text',
  async note => {
    expect(await exportNote(note)).toBe(`'${note}`)
  }
)
