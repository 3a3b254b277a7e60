import {readFileSync} from 'node:fs'

import {parseNightRecording} from '@dev/recordings/parseNightRecording'
import {simulateActivity} from '@dev/sleeper/simulateActivity'

import {expect, test} from './support/test'

const createRecording = () =>
  [
    'epoch,activity',
    ...simulateActivity({seed: 3, sleeper: 'calm', epochs: 840}).map((activity, epoch) => `${epoch},${activity}`)
  ].join('\n')

test.use({viewport: {width: 1100, height: 880}})

test('a recorded night from the dev panel plays through Night mode, rings and is scored', async ({app, page}) => {
  const recording = process.env.NIGHT_RECORDING ? readFileSync(process.env.NIGHT_RECORDING, 'utf8') : createRecording()

  await app.launch()
  await page
    .getByLabel('Recorded night')
    .setInputFiles({name: 'night.csv', mimeType: 'text/csv', buffer: Buffer.from(recording)})
  await app.getButton('Eject night.csv').waitFor()
  await app.tap('Go to bedtime')
  await app.startNight()
  await app.tap('Skip to the wake window')
  await app.getButton('Snooze 9 min').waitFor({timeout: 90_000})
  await app.expectAudible('first_light')
  await app.tap('Stop', 'Skip')
  await expect(page.getByRole('img', {name: /^Sleep stages/})).toBeVisible()
  await expect(page.getByRole('img', {name: /^Quality \d+%/})).toBeVisible()
  await page.screenshot({path: 'test-results/screens/dev-panel.png'})

  const [stored] = await app.readRecords('night_epochs')
  const expected = parseNightRecording(recording).activity.map(activity => activity && Number(activity.toPrecision(3)))

  for (let index = 0; index < 600; index++) {
    expect(Math.abs(stored.activity[index] - expected[index])).toBeLessThanOrEqual(0.011 * expected[index])
  }
})
