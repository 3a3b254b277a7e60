import {HOUR_MS, MINUTE_MS} from '@constants/time'
import {TestDevice} from '@test/TestDevice'

const trackNight = async (durationMs, options?) => {
  const device = await TestDevice.launch(options)

  await device.startNight()
  await device.advanceTime(durationMs, 30_000)

  return device
}

const saveNight = async device => {
  await device.endNight()

  return (await device.readNights())[0]
}

test('a tracked night has minutes that add up to its total', async () => {
  const night = await saveNight(await trackNight(7 * HOUR_MS))

  expect(night).toMatchObject({outcome: 'scored', totalMin: 420, untrackedMin: 0})
  expect(night.awakeMin + night.lightMin + night.deepMin + night.remMin).toBe(420)
})

test('the smart alarm rings inside its window', async () => {
  const device = await trackNight(8 * HOUR_MS, {settings: {smartWindowMin: 45}, simulation: {sleeper: 'restless'}})
  const {cause, since, dueAt} = device.getPhase()

  expect(cause).toBe('smartWake')
  expect(dueAt - since).toBeGreaterThan(0)
  expect(dueAt - since).toBeLessThanOrEqual(45 * MINUTE_MS)
})

test('a night keeps the zone and date it ended in', async () => {
  const device = await trackNight(30 * MINUTE_MS)

  device.clock.setTimeZone('Europe/Helsinki')
  await device.advanceTime(MINUTE_MS)
  expect(await saveNight(device)).toMatchObject({timeZone: 'Europe/Helsinki', date: '2027-01-08'})
})

test('time without samples is untracked, and under 70% tracked gives no score', async () => {
  const device = await trackNight(2 * HOUR_MS)

  await device.setSimulation({isInBackground: true})
  await device.advanceTime(HOUR_MS, 30_000)
  expect(await saveNight(device)).toMatchObject({outcome: 'patchy', totalMin: 180, untrackedMin: 60, qualityPct: null})
})

test('a notification is shown for as long as sensing has stopped', async () => {
  const device = await trackNight(MINUTE_MS)

  await device.setSimulation({isInBackground: true})
  await device.advanceTime(MINUTE_MS)
  expect(device.simulation.getState().notices).toEqual(['sensingStopped'])
  await device.setSimulation({isInBackground: false})
  await device.advanceTime(MINUTE_MS)
  expect(device.simulation.getState().notices).toEqual([])
})

test('the screen is dimmed only while the app is in the foreground', async () => {
  const device = await trackNight(MINUTE_MS)

  expect(device.simulation.getState()).toMatchObject({isDimmed: true, isKeptAwake: true})
  await device.setSimulation({isInBackground: true})
  expect(device.simulation.getState().isDimmed).toBe(false)
})

test('silent audio keeps the process alive in the background', async () => {
  const device = await trackNight(MINUTE_MS, {simulation: {requestedPermissions: ['microphone']}})

  await device.setSimulation({isInBackground: true})
  expect(device.speaker.getPlaying()).toMatchObject([{source: 'silence.wav'}])
})

test('ending a night releases the screen and the audio', async () => {
  const device = await trackNight(MINUTE_MS)

  await device.endNight()
  expect(device.simulation.getState()).toMatchObject({isDimmed: false, isKeptAwake: false})
  expect(device.speaker.getPlaying()).toEqual([])
})

test('a discarded night is neither saved nor resumed', async () => {
  const device = await trackNight(5 * MINUTE_MS)

  await device.endNight('discarded')
  await device.relaunch()
  expect(device.getPhase()).toBeUndefined()
  expect(await device.readNights()).toEqual([])
})

test('a night with no alarm is saved after 26 hours', async () => {
  const device = await TestDevice.launch()

  await device.startNight('noAlarm')
  await device.advanceTime(26 * HOUR_MS + MINUTE_MS, MINUTE_MS)
  expect(await device.readNights()).toMatchObject([{totalMin: 26 * 60, alarmTime: null, wokeAt: null}])
})

describe('snore minutes', () => {
  const simulation = {requestedPermissions: ['microphone']}

  test('are counted with microphone permission', async () => {
    const night = await saveNight(await trackNight(130 * MINUTE_MS, {simulation}))

    expect(Math.abs(night.snoreMin - 8)).toBeLessThanOrEqual(1)
  })

  test.each([
    ['without microphone permission', {}],
    ['with snore detection off', {simulation, settings: {snoreDetection: false}}],
    ['while a soundscape plays all night', {simulation, settings: {soundscapeId: 'ocean', fadeOutMin: null}}]
  ])('are null %s', async (_, options) => {
    const night = await saveNight(await trackNight(10 * MINUTE_MS, options))

    expect(night.snoreMin).toBeNull()
  })
})
