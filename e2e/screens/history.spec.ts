import {auditScreen} from '../support/auditScreen'
import {describeDevices} from '../support/describeDevices'
import {test} from '../support/test'

const END_OF_JANUARY = '2027-01-30T18:00:00+01:00'

const HISTORIES = {
  'one-night': {days: 1},
  sparse: {days: 90, routine: 'sparse'},
  shifts: {days: 90, routine: 'shifts'},
  long: {days: 90, routine: 'long'}
} as const

describeDevices(settings => {
  test('empty and locked history screens pass the audit', async ({app, page}) => {
    await app.launch({settings})
    await app.openTab('History')
    await app.expectText('Your nights will gather here')
    await auditScreen(page, 'history-empty')
    await app.openTab('Week')
    await app.expectText('$29.99')
    await auditScreen(page, 'paywall')
    await app.tap('Subscribe')
    await app.expectText('No scored nights this week')
    await auditScreen(page, 'week-empty')
    await app.tap('Compare')
    await app.expectText('Two nights are needed')
    await auditScreen(page, 'compare-empty')
  })

  test('loading and failed history screens pass the audit', async ({app, page}) => {
    await app.launch({settings})
    await app.setSimulation({storage: 'slow'})
    await app.openTab('History')
    await auditScreen(page, 'history-loading')
    await app.setSimulation({storage: 'failing', isOnline: false})
    await app.expectText('This could not be read')
    await auditScreen(page, 'history-error')
    await app.openTab('Week')
    await app.expectText('No connection, try later')
    await auditScreen(page, 'paywall-offline')
  })

  test('full history screens pass the audit', async ({app, page}) => {
    await app.launch({settings, now: END_OF_JANUARY, history: {days: 90}, isPremium: true})
    await app.openTab('History')
    await app.expectText('Sat 30 Jan')
    await auditScreen(page, 'history')
    await app.tap(/Fri 29 Jan/)
    await app.expectText('Sleep stages')
    await auditScreen(page, 'detail')
    await app.tap('Compare with another night')
    await app.expectText('In bed')
    await auditScreen(page, 'compare')
    await app.tap(/^Second night/)
    await app.getButton(/Thu 28 Jan/).click({trial: true})
    await auditScreen(page, 'compare-sheet')
    await app.tap('Close', 'Back', 'Back')
    await app.openTab('Week')
    await page.getByRole('img', {name: /^Time asleep/}).click()
    await auditScreen(page, 'week')
    await app.openTab('Month')
    await app.expectText('Calendar')
    await auditScreen(page, 'month')
    await page.evaluate(() => harness.expirePremium())
    await app.expectText('83 older nights are kept')
    await auditScreen(page, 'history-lapsed')
  })

  test('a night that is locked by a lapse passes the audit', async ({app, page}) => {
    await app.launch({settings, history: {days: 8}, isPremium: true})
    await app.openTab('History')
    await app.tap(/Thu 31 Dec/)
    await page.evaluate(() => harness.expirePremium())
    await app.expectText('This night is kept for you')
    await auditScreen(page, 'detail-locked')
  })

  for (const [name, history] of Object.entries(HISTORIES)) {
    test(`the Month graphs pass the audit with the "${name}" history`, async ({app, page}) => {
      await app.launch({settings, now: END_OF_JANUARY, history, isPremium: true})
      await app.openTab('History', 'Month')
      await app.expectText('Calendar')
      await auditScreen(page, `month-${name}`)
    })
  }

  test('the screens that edit a night or the goal pass the audit', async ({app, page}) => {
    await app.launch({settings, history: {days: 3}, isPremium: true})
    await app.openTab('History', 'Week')
    await app.tap('Goal 8 h', '15 minutes less')
    await auditScreen(page, 'week-goal')
    await app.tap('Done')
    await app.openTab('Nights')
    await app.tap(/Thu 7 Jan/, 'Edit diary')
    await app.getButton('Done').click({trial: true})
    await auditScreen(page, 'detail-diary')
    await app.tap('Done', 'Delete night')
    await app.getButton('Delete').click({trial: true})
    await auditScreen(page, 'detail-delete')
  })
})
