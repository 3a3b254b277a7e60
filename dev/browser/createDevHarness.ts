import AsyncStorage from '@react-native-async-storage/async-storage'
import {browserLocalPersistence} from 'firebase/auth'
import {createStore} from 'zustand'
import {persist} from 'zustand/middleware'

import {createSpeaker} from '@service/audio/createSpeaker'
import {openDeviceDatabase} from '@service/database/openDeviceDatabase'
import {launchApp, LaunchedApp} from '@store/launchApp'

import {browserFiles} from './browserFiles'
import {browserMediaStore} from './browserMediaStore'
import {createFingertipCamera} from './createFingertipCamera'
import {createTimeControls, TimeControls} from './createTimeControls'
import {readBrowserRegion} from './readBrowserRegion'
import {startBrowserClock} from './startBrowserClock'
import {openDemoCloud} from '../backend/openDemoCloud'
import {createFakeServices} from '../fakes/createFakeServices'
import {createSandboxBilling} from '../fakes/createSandboxBilling'
import {injectStorageFaults} from '../fakes/injectStorageFaults'
import {DEFAULT_SIMULATION, Simulation, SimulationState} from '../fakes/simulation'
import {SampleOptions} from '../sampleHistory/createSampleHistory'
import {loadSampleHistory} from '../sampleHistory/loadSampleHistory'

/** The app running in a browser, plus the controls used by the dev panel and the browser tests. */
export interface DevHarness extends TimeControls {
  app: LaunchedApp
  simulation: Simulation
  loadHistory: (options: SampleOptions) => Promise<void>
  grantPremium: () => Promise<void>
  expirePremium: () => Promise<void>
}

export const createDevHarness = (): DevHarness => {
  const simulation = createStore<SimulationState>()(persist(() => DEFAULT_SIMULATION, {name: 'dev.simulation'}))
  const clock = startBrowserClock(simulation)
  const fakes = createFakeServices(simulation, clock)
  const baseServices = {
    ...fakes,
    clock,
    keyValueStorage: AsyncStorage,
    cloud: openDemoCloud(fakes.network, browserLocalPersistence)
  }

  const billing = createSandboxBilling(baseServices, () => simulation.getState().purchaseOutcome)

  const app = launchApp({
    ...baseServices,
    billing,
    database: injectStorageFaults(openDeviceDatabase(), simulation),
    speaker: createSpeaker(),
    files: browserFiles,
    mediaStore: browserMediaStore,
    PulseCamera: createFingertipCamera(simulation, clock),
    readRegion: readBrowserRegion,
    ...(simulation.getState().isMinimalBuild && {billing: null, cloud: null, mediaStore: null})
  })

  const {device, history, premium} = app.stores

  // On a device these change in the system settings, and the app re-reads them when it returns to the foreground.
  simulation.subscribe((state, previous) => {
    if (state.deniedPermissions !== previous.deniedPermissions) void device.getState().actions.refresh()
    if (state.healthAccess !== previous.healthAccess) void app.stores.health.getState().actions.syncHealth()
  })

  return {
    app,
    simulation,
    ...createTimeControls(app, simulation, clock),
    loadHistory: options => loadSampleHistory(app.services, options).then(history.getState().actions.invalidateQueries),
    grantPremium: () => billing.purchase('yearly').then(premium.getState().actions.refreshEntitlement),
    expirePremium: () => billing.expireSubscription().then(premium.getState().actions.refreshEntitlement)
  }
}
