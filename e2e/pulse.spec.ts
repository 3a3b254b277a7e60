import {expect, test} from './support/test'

const STEADY_FINGER = {bpm: 60, shape: 'pulse', faults: []}

const startMeasuring = async (app, simulation = {}) => {
  await app.launch({now: '2027-01-08T07:30:00+01:00', history: {days: 1}, simulation: {speed: 0, ...simulation}})
  await app.openTab('Pulse')
  await app.tap('Measure pulse', 'Start')
  await app.expectText('to go')
}

const expectTorch = (app, isOn) => expect.poll(async () => (await app.getSimulation()).isTorchOn).toBe(isOn)

test('Acceptance 6: with the camera denied, an explanation and a Settings button appear', async ({app}) => {
  await app.launch({simulation: {deniedPermissions: ['camera']}})
  await app.openTab('Pulse')
  await app.tap('Measure pulse')
  await app.expectText('Allow the camera in Settings')
  await app.tap('Open Settings')
  await expect(app.getButton('Start')).toBeVisible()
})

for (const shape of ['sine', 'pulse']) {
  test(`Acceptance 7: a 60 bpm ${shape} reads 57 to 63, and is linked to the latest night`, async ({app, page}) => {
    await startMeasuring(app, {fingertip: {...STEADY_FINGER, shape}})
    await app.advanceTime(25_000)

    const bpm = parseInt(await page.getByRole('status', {name: 'beats per minute'}).getAttribute('aria-label'))

    expect(Math.abs(bpm - 60)).toBeLessThanOrEqual(3)
    await app.getButton('Save').dblclick()
    await app.expectText('Pulse saved')

    const [night] = await app.readRecords('nights')
    const newReadings = (await app.readRecords('readings')).filter(({takenAt}) => takenAt > '2027-01-08T06:30')

    expect(newReadings).toMatchObject([{id: night.heartRateId, nightId: night.id, bpm}])
  })
}

test('lifting the finger restarts the count', async ({app}) => {
  await startMeasuring(app)
  await app.advanceTime(10_000)
  await app.expectText('Good signal')
  await app.setSimulation({fingertip: {...STEADY_FINGER, faults: ['noFinger']}, speed: 1})
  await app.expectText('Your finger lifted', /^20 s$/)
})

test('an irregular pulse is rejected with its cause', async ({app}) => {
  await startMeasuring(app, {fingertip: {...STEADY_FINGER, faults: ['irregular']}})
  await app.advanceTime(29_000)
  await app.expectText('The beats varied too much to count')
})

test('the torch turns off on Cancel', async ({app}) => {
  await startMeasuring(app)
  await expectTorch(app, true)
  await app.tap('Cancel')
  await expectTorch(app, false)
})

test('the torch turns off in the background', async ({app}) => {
  await startMeasuring(app)
  await expectTorch(app, true)
  await app.setSimulation({isInBackground: true})
  await expectTorch(app, false)
})

test("a pulse from the Morning prompt appears in that night's detail", async ({app}) => {
  await app.launch({simulation: {fingertip: {...STEADY_FINGER, shape: 'sine'}}})
  await app.startNight()
  await app.tap('Stop', 'Save', 'Measure pulse now', 'Start')
  await app.expectText('to go')
  await app.advanceTime(25_000)
  await app.tap('Save')
  await app.expectText('60 bpm', 'Delete night')
})

test('a reading can be deleted', async ({app}) => {
  await app.launch({history: {days: 1}})
  await app.openTab('Pulse')
  await app.tap(/^Delete \d+ bpm/, 'Delete')
  await app.expectText('No readings yet')
})
