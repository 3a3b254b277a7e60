import {readFileSync} from 'node:fs'

import {createAccount} from '../support/account'
import {auditScreen} from '../support/auditScreen'
import {describeDevices} from '../support/describeDevices'
import {pickFile} from '../support/files'
import {test} from '../support/test'

describeDevices(settings => {
  test('the sound pickers pass the audit', async ({app, page}) => {
    await app.launch({settings: {...settings, soundscapeId: 'soft_rain'}})
    await app.tap(/^Soundscape/)
    await auditScreen(page, 'sound-soundscapes')
    await app.tap('Back', /^Alarm/)
    await auditScreen(page, 'sound-alarms')
    await page.evaluate(() => harness.grantPremium())
    await app.openTab('My song')
    await auditScreen(page, 'sound-song')
    await pickFile(app, 'Choose a file', 'Sunrise.wav', readFileSync('assets/sounds/alarms/veranda.wav'))
    await app.expectText('Sunrise')
    await auditScreen(page, 'sound-song-selected')
    await pickFile(app, 'Choose another file', 'Letter.mp3', Buffer.from('Dear Ann'))
    await app.expectText('That file is not audio')
    await auditScreen(page, 'sound-song-rejected')
  })

  test('Settings and its pages pass the audit', async ({app, page}) => {
    await app.launch({settings})
    await app.openTab('Settings')
    await auditScreen(page, 'settings')
    await app.tap('Test alarm')
    await auditScreen(page, 'settings-test-alarm')
    await app.tap('Stop', 'Privacy')
    await auditScreen(page, 'settings-privacy')
    await app.tap('Back', 'How it measures')
    await auditScreen(page, 'settings-method')
    await app.tap('Back', 'Send feedback', 'Send')
    await auditScreen(page, 'settings-feedback')
  })

  test('the account screens pass the audit', async ({app, page}) => {
    await app.launch({settings, isPremium: true})
    await app.openTab('Settings')
    await app.tap(/^Sign in/, 'Sign in')
    await auditScreen(page, 'account-sign-in')
    await app.tap('New here? Create an account')
    await auditScreen(page, 'account-create')
    await app.tap('Back')
    await createAccount(app)
    await auditScreen(page, 'settings-signed-in')
    await app.tap('Delete all data')
    await auditScreen(page, 'settings-delete-data')
    await app.tap('Back', /^Account/)
    await auditScreen(page, 'account')
    await app.tap('Delete account')
    await auditScreen(page, 'account-delete')
  })

  test('the restore dialogs pass the audit', async ({app, page}) => {
    await app.launch({settings, now: new Date().toJSON(), history: {days: 3}, isPremium: true})
    await createAccount(app)
    await app.tap(/^Backup now/)
    await app.expectText('Last backup')
    await app.tap('Restore')
    await app.expectText('Restore from the cloud?')
    await auditScreen(page, 'restore-confirm')
    await app.tap('Restore')
    await app.getButton('OK').click({trial: true})
    await auditScreen(page, 'restore-result')
    await app.tap('OK')
    await pickFile(app, /^Restore from a file/, 'snapshot.json', Buffer.from('Dear Ann'))
    await app.expectText('Nothing was changed')
    await auditScreen(page, 'restore-rejected')
  })

  test('a build without optional services passes the audit', async ({app, page}) => {
    await app.launch({settings, simulation: {isMinimalBuild: true}})
    await app.openTab('Settings')
    await auditScreen(page, 'settings-minimal')
    await app.openTab('History', 'Week')
    await app.expectText('Purchases are unavailable')
    await auditScreen(page, 'paywall-unavailable')
  })

  test('the notice for denied health access passes the audit', async ({app, page}) => {
    await app.launch({settings: {...settings, healthSync: true}})
    await app.openTab('Settings')
    await app.setSimulation({healthAccess: 'denied'})
    await app.getText('Health access was denied').scrollIntoViewIfNeeded()
    await auditScreen(page, 'settings-health-denied')
  })
})
