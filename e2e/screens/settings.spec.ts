import {createAccount} from '../support/account'
import {auditScreen} from '../support/auditScreen'
import {describeDevices} from '../support/describeDevices'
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
})
