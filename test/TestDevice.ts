import {setImmediate as flushPromises} from 'node:timers/promises'

import {createStore} from 'zustand'

import {createFakeServices} from '@dev/fakes/createFakeServices'
import {createSandboxBilling} from '@dev/fakes/createSandboxBilling'
import {createVirtualClock} from '@dev/fakes/createVirtualClock'
import {injectStorageFaults} from '@dev/fakes/injectStorageFaults'
import {DEFAULT_SIMULATION} from '@dev/fakes/simulation'
import {loadSampleHistory} from '@dev/sampleHistory/loadSampleHistory'
import {readRecordPages} from '@service/backup/readRecordPages'
import {createDatabase} from '@service/database/createDatabase'
import {launchApp} from '@store/launchApp'

import {createFakeFiles} from './fakes/createFakeFiles'
import {createFakeMediaStore} from './fakes/createFakeMediaStore'
import {createFakeSpeaker} from './fakes/createFakeSpeaker'
import {openMemoryConnection} from './openMemoryConnection'

const BEDTIME = '2027-01-07T23:00:00+01:00'

/** Runs the app's stores and services without a screen, on real SQLite, a virtual clock and fake hardware. */
export class TestDevice {
  keyValues = new Map<string, string>()
  files = createFakeFiles()
  mediaStore = createFakeMediaStore()
  simulation = createStore(() => ({...DEFAULT_SIMULATION, requestedPermissions: ['motion', 'notifications']}))
  clock
  connection
  speaker
  services
  stores
  overrides

  /** `services` replaces individual services. `databaseDump` and `keyValues` are the storage at first launch. */
  static async launch({now = BEDTIME, settings, simulation, services, databaseDump = '', keyValues = {}}: any = {}) {
    const device = new TestDevice()

    device.clock = createVirtualClock(new Date(now).getTime(), 'Europe/Berlin')
    device.connection = await openMemoryConnection()
    await device.connection.execAsync(databaseDump)
    device.keyValues = new Map(Object.entries(keyValues))
    device.overrides = services
    device.simulation.setState({...simulation})
    await device.relaunch()
    if (settings) device.getActions('settings').setFields(settings)

    return device
  }

  /** Simulates a killed process: its timers and subscriptions are dropped, and only storage survives. */
  async relaunch(downtimeMs = 0) {
    this.clock = createVirtualClock(this.clock.now() + downtimeMs, this.clock.getTimeZone())
    this.simulation = createStore(() => ({...this.simulation.getState(), isInBackground: false}))
    this.speaker = createFakeSpeaker(this.clock)

    const services = {
      ...createFakeServices(this.simulation, this.clock),
      clock: this.clock,
      speaker: this.speaker,
      files: this.files,
      mediaStore: this.mediaStore,
      database: injectStorageFaults(
        createDatabase(async () => this.connection),
        this.simulation
      ),
      keyValueStorage: {
        getItem: async key => this.keyValues.get(key) ?? null,
        setItem: async (key, value) => this.keyValues.set(key, value)
      },
      readRegion: () => ({uses24Hours: true, firstWeekday: 1}),
      cloud: null,
      ...this.overrides
    }

    this.services = {
      billing: createSandboxBilling(services, () => this.simulation.getState().purchaseOutcome),
      ...services
    }
    this.stores = launchApp(this.services).stores
    await flushPromises()
  }

  getState(storeName) {
    return this.stores[storeName].getState()
  }

  getActions(storeName) {
    return this.getState(storeName).actions
  }

  getPhase() {
    return this.getState('night').activeNight?.night.phase
  }

  async setSimulation(state) {
    this.simulation.setState(state)
    await flushPromises()
  }

  /** Pending promises settle after every `stepMs`. */
  async advanceTime(ms, stepMs = 1000) {
    await flushPromises()

    for (let remainingMs = ms; remainingMs > 0; remainingMs -= stepMs) {
      this.clock.advance(Math.min(stepMs, remainingMs))
      await flushPromises()
    }
  }

  async startNight(kind = 'full') {
    this.getActions('night').startNight(kind)
    await flushPromises()
  }

  async endNight(endReason = 'saved') {
    await this.getActions('night').endNight(endReason)
    await flushPromises()
  }

  loadHistory(days) {
    return loadSampleHistory(this.services, {days})
  }

  /** Reads every night with its epochs, every reading and every deletion marker, as snapshot records. */
  async readRecords() {
    const records = []

    await readRecordPages(this.services.database, null, rows => {
      records.push(...rows.map(({body}) => JSON.parse(body)))
    })

    return records
  }

  async readNights() {
    return (await this.readRecords()).filter(({kind, isDeleted}) => kind === 'night' && !isDeleted)
  }
}
