import {HOUR_MS} from '@constants/time'
import {readLatestNight} from '@service/history/readNights'
import {readReadingPage} from '@service/pulse/readReadingPage'
import {TestDevice} from '@test/TestDevice'

let device
let night

const savePulse = async (hoursAfterWaking, nightId?) => {
  const takenAt = Date.parse(night.endAt) + hoursAfterWaking * HOUR_MS

  await device.getActions('history').savePulse({bpm: 77, takenAt, nightId})

  return (await readReadingPage(device.services.database, 1))[0]
}

beforeEach(async () => {
  device = await TestDevice.launch()
  await device.loadHistory(2)
  night = await readLatestNight(device.services.database)
})

test('a reading within 2 hours of waking becomes the morning pulse', async () => {
  await savePulse(2)
  expect(await readLatestNight(device.services.database)).toMatchObject({pulseBpm: 77})
})

test('a reading within 24 hours is linked, but is not the morning pulse', async () => {
  expect(await savePulse(24)).toMatchObject({nightId: night.id, isMorning: false})
})

test('a reading after 24 hours is not linked', async () => {
  expect(await savePulse(24.1)).toMatchObject({nightId: null})
})

test("a reading from the night's own screens is its morning pulse at any time", async () => {
  expect(await savePulse(3, night.id)).toMatchObject({nightId: night.id, isMorning: true})
})

test('deleting the morning pulse leaves the night without one', async () => {
  await device.getActions('history').removeRecord('reading', night.heartRateId)
  expect(await readLatestNight(device.services.database)).toMatchObject({id: night.id, pulseBpm: null})
})

test("deleting a night deletes its epochs and no other night's", async () => {
  await device.getActions('history').removeRecord('night', night.id)

  const [remainingNight] = await device.readNights()

  expect(await device.services.database.all('SELECT night_id FROM night_epochs')).toEqual([
    {night_id: remainingNight.id}
  ])
})

test('a stored note never exceeds 500 characters', async () => {
  await device.getActions('history').saveDiary(night.id, {mood: null, tags: [], note: 'x'.repeat(503)})
  expect((await readLatestNight(device.services.database)).note).toHaveLength(500)
})

test('a diary entered while storage fails is saved once it recovers', async () => {
  const diary = {mood: 2, tags: ['stress'], note: `It's "late"; -- 100% café 🌙`}

  await device.setSimulation({storage: 'failing'})
  await device.getActions('history').saveDiary(night.id, diary)
  expect(device.getState('history').hasUnsavedDiary).toBe(true)
  await device.setSimulation({storage: 'working'})
  await device.advanceTime(5000)
  expect(await readLatestNight(device.services.database)).toMatchObject(diary)
})
