import {sum} from 'd3-array'

import {HOUR_MS, MINUTE_MS} from '@constants/time'

import {expect, test} from './support/test'

const parseMinutes = (text: string) =>
  60 * Number(/(\d+) h/.exec(text)?.[1] ?? 0) + Number(/(\d+) min/.exec(text)?.[1] ?? 0)

test.describe('with the alarm 2 minutes ahead', () => {
  test.beforeEach(async ({app}) => {
    await app.launch({now: '2027-01-08T06:58:00+01:00', settings: {smartWindowMin: 0}, simulation: {mediaVolume: 0}})
    await app.startNight()
  })

  test('Acceptance 3: it rings on time with a volume ramp, on a muted phone', async ({app}) => {
    await app.setSimulation({speed: 0})
    await app.expectAudible()
    await app.advanceTime(3 * MINUTE_MS)
    await app.expectText('Good morning', '07:00')
    await app.expectAudible('first_light')
    expect((await app.getSimulation()).mediaVolume).toBe(0.7)

    for (const expectedVolume of [0.2, 0.6, 1]) {
      expect((await app.getAudibleSounds())[0].volume).toBeCloseTo(expectedVolume, 1)
      // Audio plays in real time, so running 30 s of timers at once would trigger the stall detection.
      await app.page.evaluate(() => harness.app.services.clock.shift(29_750))
      await app.advanceTime(250)
      await app.expectAudible('first_light')
    }
  })

  test('Snooze silences it for 9 minutes', async ({app}) => {
    await app.advanceTime(3 * MINUTE_MS)
    await app.tap('Snooze 9 min')
    await app.expectText('Snoozing until 07:09')
    await app.expectAudible()
    await app.advanceTime(10 * MINUTE_MS)
    await app.expectAudible('first_light')
  })

  test('it rings behind "Save night?"', async ({app}) => {
    await app.tap('Stop')
    await app.expectText('Save night?')
    await app.advanceTime(3 * MINUTE_MS)
    await app.expectAudible('first_light')
    await app.getButton('Snooze 9 min').click({trial: true})
  })

  test('it rings again after a reload', async ({app, page}) => {
    await app.advanceTime(3 * MINUTE_MS)
    await app.expectAudible('first_light')
    await page.reload()
    await app.expectAudible('first_light')
  })

  test('a double tap on Stop does not skip the Morning prompt', async ({app}) => {
    await app.advanceTime(3 * MINUTE_MS)
    await app.getButton('Snooze 9 min').waitFor()
    await app.getButton('Stop').dblclick({delay: 80})
    await app.getButton('Skip').click({trial: true})
    await app.expectText('How do you feel?')
  })
})

test('Acceptance 4: a 7-hour night has a hypnogram, stage minutes that add up, and a score', async ({app, page}) => {
  await app.launch()
  await app.startNight()
  await app.setSimulation({speed: 0})
  await app.advanceTime(7 * HOUR_MS)
  await app.tap('Stop', 'Save', 'Skip')
  await app.expectText(/^asleep, of 7 h$/, 'estimate, not a diagnosis')
  await expect(page.getByRole('img', {name: /^Quality (100|\d\d?)%$/})).toBeVisible()

  const summary = await page.getByRole('img', {name: /^Sleep stages/}).getAttribute('aria-label')
  const stageMinutes = summary.split('. ')[1].split(', ').map(parseMinutes)

  expect(stageMinutes.filter(minutes => minutes > 0)).toHaveLength(4)
  expect(sum(stageMinutes)).toBe(7 * 60)
})

test.describe('after 40 minutes', () => {
  test.beforeEach(async ({app}) => {
    await app.launch()
    await app.startNight()
    await app.setSimulation({speed: 0})
    await app.advanceTime(40 * MINUTE_MS)
  })

  test('Acceptance 5: the saved night shows "insufficient data" and no score', async ({app}) => {
    await app.tap('Stop', 'Save', 'Skip')
    await app.expectText('Stages: insufficient data', 'No score')
    await app.tap('Back')
    await app.openTab('History')
    await app.expectText('40 min · insufficient data')
  })

  test('Discard saves nothing', async ({app}) => {
    await app.tap('Stop', 'Discard')
    await app.expectText('No nights yet.')
  })

  test('Morning answers are saved as they are entered', async ({app, page}) => {
    await app.tap('Stop', 'Save')
    await page.getByRole('radio', {name: 'Poor'}).click()
    await page.getByRole('checkbox', {name: 'Stress'}).click()
    await page.getByRole('textbox', {name: 'Diary'}).pressSequentially('Loud street')
    await expect.poll(() => app.readRecords('nights')).toMatchObject([{mood: 2, tags: ['stress'], note: 'Loud street'}])
    await expect(app.getButton('Done')).toBeVisible()
  })

  test('the diary field stays visible when the keyboard shrinks the window', async ({app, page}) => {
    await app.tap('Stop', 'Save')
    await page.getByRole('textbox', {name: 'Diary'}).click()
    await page.setViewportSize({width: 390, height: 480})
    await expect(page.getByRole('textbox', {name: 'Diary'})).toBeInViewport({ratio: 0.99})
  })
})
