import {dragDial} from './support/dragDial'
import {expect, test} from './support/test'

test('Acceptance 1: a fresh install shows the empty state and a dial at 07:00', async ({app, page}) => {
  await page.goto('/')
  await app.tap('Next', 'Next', 'Next', 'Allow motion', 'Allow notifications', 'Allow microphone', 'Get started')
  await app.expectText('No nights yet. Start your first night.')
  await expect(page.getByRole('slider', {name: 'Wake time'})).toContainText('07:00')
})

test('Acceptance 2: 06:30 from one drag and a 30-minute window survive a restart', async ({app, page}) => {
  await app.launch({settings: {smartWindowMin: 0}})
  await dragDial(page, 7 * 60, 6 * 60 + 30)
  await page.getByRole('radio', {name: '30 min'}).click()
  await page.reload()
  await expect(page.getByRole('slider', {name: 'Wake time'})).toContainText('06:30')
  await expect(page.getByRole('radio', {name: '30 min'})).toBeChecked()
})

test('the buttons step the dial across midnight', async ({app, page}) => {
  await app.launch({settings: {alarmTime: '00:00'}, simulation: {speed: 0}})
  await app.tap('5 minutes earlier')
  await expect(page.getByRole('slider', {name: 'Wake time'})).toHaveAttribute('aria-valuetext', '23:55, in 1 h 10 min')
})

test('with motion denied, "Alarm only" still rings', async ({app}) => {
  await app.launch({settings: {alarmTime: '22:55'}, simulation: {deniedPermissions: ['motion']}})
  await app.tap('Start night', 'Alarm only')
  await app.expectText('Alarm only. Keep the app open.')
  await app.advanceTime(600_000)
  await app.expectAudible('first_light')
})

test('a night can start without an alarm', async ({app}) => {
  await app.launch()
  await app.tap('Track without an alarm')
  await app.expectText('No alarm')
  expect((await app.getSimulation()).secondAlarms).toEqual([])
})

test('a double tap on Start night does not hit Stop', async ({app, page}) => {
  await app.launch()
  await app.getButton('Start night').dblclick({delay: 60})
  await app.getButton('Stop').click({trial: true})
  await expect(page.getByRole('dialog')).toBeHidden()
})
