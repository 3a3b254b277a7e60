import {readSharedFile} from './support/files'
import {expect, test} from './support/test'

const dragAcross = async (page, target, fromRatio, toRatio) => {
  await target.hover()

  const {x, y, width, height} = await target.boundingBox()

  await page.mouse.move(x + width * fromRatio, y + height / 2)
  await page.mouse.down()
  await page.mouse.move(x + width * toRatio, y + height / 2, {steps: 20})
  await page.mouse.up()
}

test.beforeEach(async ({app}) => {
  await app.launch({history: {days: 45}, isPremium: true})
  await app.openTab('History')
})

test('the list loads more pages down to the first night', async ({app, page}) => {
  await app.getButton(/Thu 7 Jan/).hover()
  await expect(async () => {
    await page.mouse.wheel(0, 2000)
    await expect(app.getButton(/Tue 24 Nov/)).toBeVisible({timeout: 500})
  }).toPass()
})

test('months page from today back to the first night', async ({app}) => {
  await app.openTab('Month')
  await expect(app.getButton('Next month')).toBeDisabled()
  await app.tap('Previous month', 'Previous month')
  await app.expectText('November 2026', '7 of 30 nights')
  await expect(app.getButton('Previous month')).toBeDisabled()
})

test('a swipe pages to the previous week', async ({app, page}) => {
  await app.openTab('Week')
  await dragAcross(page, page.getByRole('heading', {name: '4 Jan – 10 Jan'}), 0.05, 0.95)
  await app.expectText('28 Dec – 3 Jan')
})

test("dragging across a chart selects a day, and its readout opens that day's night", async ({app, page}) => {
  await app.openTab('Week')
  await dragAcross(page, page.getByRole('img', {name: /^Time asleep/}), 0.9, 0.3)
  await app.tap(/^Tue 5 Jan · \d+ h/)
  await app.expectText('Sleep stages', /Tue 5 Jan$/)
})

test('changing the goal changes no score', async ({app}) => {
  const expected = await app.readRecords('nights')

  await app.openTab('Week')
  await app.tap('Goal 8 h', '15 minutes less', 'Done')
  await app.expectText('Goal 7 h 45 min')
  expect(await app.readRecords('nights')).toEqual(expected)
})

test('Compare shows any two nights with their differences', async ({app, page}) => {
  const nights = await app.readRecords('nights')
  const getScore = date => nights.find(night => night.date === date).qualityPct

  await app.tap('Compare', /^Second night/, /Mon 4 Jan/)
  await expect(page.getByRole('img', {name: /^Sleep stages, (Thu 7|Mon 4) Jan/})).toHaveCount(2)
  await app.expectText(`+${getScore('2027-01-07') - getScore('2027-01-04')} points`, 'Vivid dreams.')
})

test('the hypnogram can be scrubbed for time and stage', async ({app, page}) => {
  await app.tap(/Thu 7 Jan/)
  await dragAcross(page, page.getByRole('img', {name: /^Sleep stages/}), 0.5, 0.05)
  await app.expectText(/^22:\d\d · Awake$/)
})

test('an edited note appears in Night detail', async ({app, page}) => {
  await app.tap(/Thu 7 Jan/, 'Edit diary')
  await page.getByRole('textbox', {name: 'Diary'}).fill('Slept on the sofa.')
  await app.tap('Done')
  await expect(page.getByRole('group', {name: 'Diary'})).toContainText('Slept on the sofa.')
})

test('a night can be shared', async ({app}) => {
  await app.tap(/Thu 7 Jan/)
  expect(String(await readSharedFile(app, 'Share night'))).toMatch(/^Date: 2027-01-07\n.*Quality \(%\): \d+/s)
})

test('Extra large text applies at once to chart labels', async ({app, page}) => {
  const label = page.getByRole('img', {name: /^Time asleep/}).getByText('Mo')

  await app.openTab('Week')
  await expect(label).toHaveCSS('font-size', '15px')
  await app.openTab('Settings')
  await page.getByRole('radio', {name: 'Extra large'}).click()
  await app.openTab('History')
  await expect(label).toHaveCSS('font-size', '18px')
})
