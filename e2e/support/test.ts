import {test as base, expect} from '@playwright/test'

import {AppDriver} from './AppDriver'

// Chromium logs each HTTP error response, such as the 400 for a wrong password.
const NETWORK_LOG = /Failed to load resource/

/** Provides `app`, and fails any test during which the app logs a warning or throws. */
export const test = base.extend<{app: AppDriver}>({
  app: async ({page}, use) => {
    const messages: string[] = []

    page.on('pageerror', error => messages.push(error.message))
    page.on('console', message => {
      const isProblem = ['warning', 'error'].includes(message.type())

      if (isProblem && !NETWORK_LOG.test(message.text())) messages.push(message.text())
    })
    await use(new AppDriver(page))
    expect(messages).toEqual([])
  }
})

export {expect}
