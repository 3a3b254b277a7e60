import {expect, Page} from '@playwright/test'

import type {DevHarness} from '@dev/browser/createDevHarness'
import type {SimulationState} from '@dev/fakes/simulation'
import type {SampleOptions} from '@dev/sampleHistory/createSampleHistory'

declare global {
  const harness: DevHarness
  const audioElements: Set<HTMLMediaElement>
}

interface LaunchOptions {
  /** Initial time of the app's clock. */
  now?: string
  settings?: object
  simulation?: Partial<SimulationState>
  history?: SampleOptions
  isPremium?: boolean
}

const THURSDAY_EVENING = '2027-01-07T22:45:00+01:00'

const seedStorage = (entries: Record<string, unknown>) => {
  if (localStorage.getItem('dev.clockOffset') !== null) return
  for (const [key, value] of Object.entries(entries)) localStorage.setItem(key, JSON.stringify(value))
}

const trackAudioElements = () => {
  const {play} = HTMLMediaElement.prototype

  Object.assign(window, {audioElements: new Set()})
  HTMLMediaElement.prototype.play = function () {
    audioElements.add(this)

    return play.call(this)
  }
}

/** Operates the app by roles and labels, and the simulated device through the dev harness. */
export class AppDriver {
  readonly page: Page

  constructor(page: Page) {
    this.page = page
  }

  async launch({now = THURSDAY_EVENING, settings, simulation, history, isPremium}: LaunchOptions = {}) {
    await this.page.addInitScript(trackAudioElements)
    await this.page.addInitScript(seedStorage, {
      'dev.clockOffset': Date.parse(now) - Date.now(),
      'dev.simulation': {version: 0, state: {requestedPermissions: ['motion', 'notifications'], ...simulation}},
      'lullwake.settings': {version: 1, state: {hasOnboarded: true, hasSeenAlarmTips: true, ...settings}}
    })
    await this.page.goto('/')
    await this.page.getByRole('heading').first().waitFor()
    if (history) await this.page.evaluate(options => harness.loadHistory(options), history)
    if (isPremium) await this.page.evaluate(() => harness.grantPremium())
  }

  getText(text: string | RegExp) {
    return this.page.locator('body').getByText(text).filter({visible: true}).first()
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', {name, exact: true}).last()
  }

  async tap(...names: (string | RegExp)[]) {
    for (const name of names) await this.getButton(name).click()
  }

  async openTab(...names: string[]) {
    for (const name of names) await this.page.getByRole('tab', {name}).click()
  }

  async expectText(...texts: (string | RegExp)[]) {
    for (const text of texts) await expect(this.getText(text)).toBeVisible()
  }

  async startNight() {
    await this.tap('Start night')
    await this.expectText('Tracking. Keep the app open.')
  }

  setSimulation(state: Partial<SimulationState>) {
    return this.page.evaluate(change => harness.simulation.setState(change), state)
  }

  getSimulation() {
    return this.page.evaluate(() => harness.simulation.getState())
  }

  advanceTime(ms: number) {
    return this.page.evaluate(duration => harness.advanceTime(duration), ms)
  }

  readRecords(table: 'nights' | 'night_epochs' | 'readings' | 'open_epochs') {
    return this.page.evaluate(async name => {
      const rows = await harness.app.services.database.all<{body: string}>(`SELECT * FROM ${name} ORDER BY 1`)

      return rows.map(({body}) => JSON.parse(body))
    }, table)
  }

  /** Lists the audio that is playing and has advanced, except for the silent keep-alive loop. */
  getAudibleSounds() {
    return this.page.evaluate(() =>
      [...audioElements]
        .filter(({paused, currentTime, src}) => !paused && currentTime > 0 && !src.includes('silence'))
        .map(({src, volume}) => ({src, volume}))
    )
  }

  async expectAudible(...sourceNames: string[]) {
    await expect
      .poll(() => this.getAudibleSounds())
      .toMatchObject(sourceNames.map(name => ({src: expect.stringContaining(name)})))
  }
}
