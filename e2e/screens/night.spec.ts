import {HOUR_MS, MINUTE_MS} from '@constants/time'

import {auditScreen} from '../support/auditScreen'
import {describeDevices} from '../support/describeDevices'
import {test} from '../support/test'

describeDevices(settings => {
  test('onboarding screens pass the audit', async ({app, page}) => {
    await app.launch({settings: {...settings, hasOnboarded: false}, simulation: {requestedPermissions: []}})

    for (const step of [1, 2, 3]) {
      await auditScreen(page, `onboarding-${step}`)
      await app.tap('Next')
    }

    await app.tap('Allow motion')
    await auditScreen(page, 'onboarding-permissions')
    await app.tap('Get started')
    await app.expectText('No nights yet.')
    await auditScreen(page, 'home-empty')
  })

  test('the screens of a whole night pass the audit', async ({app, page}) => {
    await app.launch({settings: {...settings, soundscapeId: 'soft_rain'}, history: {days: 3}})
    await app.getButton(/^Last night/).waitFor()
    await auditScreen(page, 'home')
    await app.startNight()
    await app.advanceTime(15 * MINUTE_MS)
    await auditScreen(page, 'night-mode')
    await app.tap('Stop')
    await auditScreen(page, 'night-save-dialog')
    await app.tap('Keep tracking')
    await app.advanceTime(9 * HOUR_MS)
    await auditScreen(page, 'night-ringing')
    await app.tap('Stop')
    await page.getByRole('radio', {name: 'Good'}).click()
    await page.getByRole('checkbox', {name: 'Exercise'}).click()
    await page.getByRole('textbox', {name: 'Diary'}).fill('Window open, woke once around three.')
    await auditScreen(page, 'night-morning')
    await app.tap('Done')
    await app.expectText('Sleep stages')
    await auditScreen(page, 'detail-tracked')
  })

  test('a night with no movement passes the audit', async ({app, page}) => {
    await app.launch({settings, simulation: {sleeper: 'still'}})
    await app.startNight()
    await app.advanceTime(2 * HOUR_MS)
    await app.tap('Stop', 'Save', 'Skip')
    await app.expectText('Lay the phone on the mattress')
    await auditScreen(page, 'detail-still')
  })

  test('a partly tracked night passes the audit', async ({app, page}) => {
    await app.launch({settings})
    await app.startNight()

    for (const isInBackground of [false, true, false]) {
      await app.setSimulation({isInBackground})
      await app.advanceTime(HOUR_MS)
    }

    await app.tap('Stop', 'Save', 'Skip')
    await app.expectText('Not tracked', 'Too little was tracked for a score')
    await auditScreen(page, 'detail-patchy')
  })

  test('the warnings around a night pass the audit', async ({app, page}) => {
    await app.launch({
      settings: {...settings, hasSeenAlarmTips: false},
      simulation: {deniedPermissions: ['motion', 'notifications'], isBatteryLow: true}
    })
    await app.tap('Start night')
    await app.expectText('Lullwake cannot sense movement')
    await auditScreen(page, 'home-no-motion')
    await app.tap('Cancel')
    await app.setSimulation({deniedPermissions: ['notifications']})
    await app.tap('Start night')
    await app.expectText('Before you sleep')
    await auditScreen(page, 'home-warnings')
    await app.tap('Continue')
    await app.advanceTime(40 * MINUTE_MS)
    await app.readRecords('open_epochs')
    await page.evaluate(ms => harness.closeAppFor(ms), 10 * HOUR_MS)
    await app.expectText('Lullwake was closed during the night')
    await auditScreen(page, 'home-interrupted')
    await app.tap('See the night')
    await app.expectText('insufficient data')
    await auditScreen(page, 'detail-short')
  })

  test('the variants of Night mode pass the audit', async ({app, page}) => {
    await app.launch({settings: {...settings, alarmTime: '22:55'}})
    await app.tap('Track without an alarm')
    await app.expectText('No alarm')
    await auditScreen(page, 'night-no-alarm')
    await app.tap('Stop', 'Discard')
    await app.setSimulation({deniedPermissions: ['motion']})
    await app.tap('Start night', 'Alarm only')
    await app.expectText('Alarm only. Keep the app open.')
    await auditScreen(page, 'night-alarm-only')
    await app.advanceTime(10 * MINUTE_MS)
    await app.tap('Snooze 9 min')
    await app.expectText('Snoozing until')
    await auditScreen(page, 'night-snoozed')
  })

  test('the notice for an unsaved night passes the audit', async ({app, page}) => {
    await app.launch({settings})
    await app.startNight()
    await app.advanceTime(10 * MINUTE_MS)
    await app.setSimulation({storage: 'failing'})
    await app.tap('Stop', 'Save')
    await app.expectText('Your night is not saved yet')
    await auditScreen(page, 'home-unsaved')
  })
})
