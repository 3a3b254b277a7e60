import {HOUR_MS} from '@constants/time'

import {expect, test} from './support/test'

test.use({locale: 'en-US', timezoneId: 'America/Chicago'})

test('a week of day sleep on a 12-hour clock appears in the Week graphs', async ({app, page}) => {
  test.slow()
  await app.launch({
    now: '2027-03-14T09:00:00-05:00',
    settings: {alarmTime: '13:00', smartWindowMin: 0},
    isPremium: true
  })

  for (let dayIndex = 0; dayIndex < 7; dayIndex++) {
    await Promise.all([
      page.waitForEvent('load'),
      page.evaluate(
        bedtime => harness.closeAppFor(Date.parse(bedtime) - harness.app.services.clock.now()),
        `2027-03-${14 + dayIndex}T09:00:05-05:00`
      )
    ])
    await app.startNight()
    await app.advanceTime(5 * HOUR_MS)
    await app.expectText('Time to wake up')
    await app.tap('Stop', 'Skip', 'Back')
  }

  await app.openTab('History', 'Week')
  await app.expectText('14 Mar – 20 Mar')
  await expect(page.getByRole('group', {name: 'Bed and wake times'})).toContainText(
    /9:00\sAM – 1:00\sPM.*7 of 7 nights/
  )
})
