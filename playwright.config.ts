import {defineConfig} from '@playwright/test'

import {getChromiumOptions} from './scripts/browser/chromium'

const PORT = 8090

// APP_URL points the tests at a running `npm run dev`, whose development build also reports React's warnings.
const appUrl = process.env.APP_URL

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    baseURL: appUrl ?? `http://127.0.0.1:${PORT}`,
    launchOptions: getChromiumOptions(),
    actionTimeout: 20_000,
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    screenshot: 'only-on-failure'
  },
  webServer: appUrl ? undefined : {command: `sirv dev/dist --dev --quiet --host 127.0.0.1 --port ${PORT}`, port: PORT}
})
