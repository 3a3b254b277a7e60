import {runWithTimeout} from '@service/clock/timers'
import {Services} from '@service/Services'

import {AppDependencies, createStores} from './createStores'

// Hanging storage must not block the UI, or the user could not set an alarm.
const LOAD_TIMEOUT_MS = 5000

export interface LaunchedApp extends AppDependencies {
  /** Resolves when the stores are loaded, or after `LOAD_TIMEOUT_MS`. */
  ready: Promise<unknown>
}

/** Creates and loads the stores, and subscribes them to app state changes. It does not depend on React. */
export const launchApp = (services: Services): LaunchedApp => {
  const stores = createStores(services)
  const {device, feedback, health, history, night, premium, settings} = stores

  const runBackgroundSync = (): void => {
    void premium.getState().actions.refreshEntitlement()
    void health.getState().actions.syncHealth()
    void feedback.getState().actions.sendQueued()
  }

  const loadStores = (): Promise<unknown> =>
    Promise.all([
      settings.persist.rehydrate(),
      premium.persist.rehydrate(),
      device.getState().actions.refresh(),
      night.getState().actions.recoverNight()
    ])

  const subscribeToChanges = (): void => {
    runBackgroundSync()
    history.subscribe((state, previous) => {
      if (state.revision !== previous.revision) void health.getState().actions.syncHealth()
    })
    services.network.subscribe(isOnline => {
      if (isOnline) runBackgroundSync()
    })
    services.appState.subscribe(isActive => {
      if (isActive) void device.getState().actions.refresh().then(runBackgroundSync)
    })
  }

  return {services, stores, ready: runWithTimeout(services.clock, LOAD_TIMEOUT_MS, loadStores).then(subscribeToChanges)}
}
