import {readFileSync} from 'node:fs'

import {MINUTE_MS} from '@constants/time'

import {pickFile} from './support/files'
import {expect, test} from './support/test'

test('the picker offers 20 alarm sounds', async ({app, page}) => {
  await app.launch()
  await app.tap(/^Alarm/)
  await expect(page.getByRole('radio')).toHaveCount(20)
})

test('one preview plays at a time, and stops on leaving', async ({app}) => {
  await app.launch()
  await app.tap(/^Alarm/, 'Preview Dewfall')
  await app.expectAudible('dewfall')
  await app.tap('Preview Veranda')
  await app.expectAudible('veranda')
  await app.tap('Back')
  await app.expectAudible()
})

test('Test alarm plays the selected sound', async ({app, page}) => {
  await app.launch()
  await app.tap(/^Alarm/)
  await page.getByRole('radio', {name: 'Keepsake'}).click()
  await app.tap('Back')
  await app.expectAudible()
  await app.openTab('Settings')
  await app.tap('Test alarm')
  await app.expectAudible('keepsake')
})

test('a soundscape plays without a night until its timer ends', async ({app, page}) => {
  await app.launch()
  await app.tap(/^Soundscape/)
  await page.getByRole('radio', {name: 'Ocean'}).click()
  await page.getByRole('radio', {name: '15 min'}).click()
  await app.tap('Play now', 'Back')
  await app.expectAudible('ocean')
  await app.advanceTime(15 * MINUTE_MS)
  await app.expectAudible()
})

test('Night mode can pause the soundscape', async ({app}) => {
  await app.launch({settings: {soundscapeId: 'ocean'}})
  await app.startNight()
  await app.expectAudible('ocean')
  await app.tap('Pause Ocean')
  await app.expectAudible()
})

test("Night mode can change the soundscape's volume", async ({app, page}) => {
  await app.launch({settings: {soundscapeId: 'ocean', volume: 1}})
  await app.startNight()
  await page.getByRole('slider', {name: 'Volume'}).click()
  await expect.poll(() => app.getAudibleSounds()).toMatchObject([{volume: 0.5}])
})

test('a locked soundscape is selected after the purchase', async ({app, page}) => {
  await app.launch()
  await app.tap(/^Soundscape/)
  await page.getByRole('radio', {name: 'Fireside'}).click()
  await app.tap('Subscribe')
  await expect(page.getByRole('radio', {name: 'Fireside'})).toBeChecked()
})

test('a build without a MediaStore says that My song is unavailable', async ({app}) => {
  await app.launch({simulation: {isMinimalBuild: true}})
  await app.tap(/^Alarm/)
  await app.openTab('My song')
  await app.expectText('My song is unavailable')
})

test.describe('with a song selected', () => {
  const ringAlarm = async app => {
    await app.tap('Back')
    await app.startNight()
    await app.advanceTime(10 * MINUTE_MS)
  }

  test.use({viewport: {width: 1100, height: 880}})

  test.beforeEach(async ({app}) => {
    await app.launch({isPremium: true, settings: {alarmTime: '22:50', alarmSoundId: 'dewfall'}})
    await app.tap(/^Alarm/)
    await app.openTab('My song')
    await pickFile(app, 'Choose a file', 'Sunrise.wav', readFileSync('assets/sounds/alarms/veranda.wav'))
    await app.expectText('Sunrise')
  })

  test('the alarm plays the song', async ({app}) => {
    await ringAlarm(app)
    await app.expectAudible('blob:')
  })

  for (const [state, panelButton] of [
    ['deleted', 'Lose the song'],
    ['corrupt', 'Corrupt the song']
  ]) {
    test(`Acceptance 11: if its file is ${state}, built-in sound 1 plays`, async ({app}) => {
      await app.tap(panelButton)
      await ringAlarm(app)
      await app.expectAudible('first_light')
    })
  }

  test('a file that is not audio is rejected, and the song stays', async ({app}) => {
    await pickFile(app, 'Choose another file', 'Letter.mp3', Buffer.from('Dear Ann'))
    await app.expectText('That file is not audio', 'Sunrise')
  })
})
