import {getApps, initializeApp} from 'firebase/app'
import {initializeAuth, inMemoryPersistence, Persistence} from 'firebase/auth'
import {getFunctions} from 'firebase/functions'

import {Cloud} from '@service/cloud/Cloud'
import {createCloud} from '@service/cloud/createCloud'
import {Network} from '@service/device/Device'

import {DEMO_PROJECT, connectEmulators} from './demoProject'

const ALWAYS_ONLINE = {isOnline: async (): Promise<boolean> => true}

/** Connects the app's Firebase client to the emulators. Each call creates a client with its own auth state. */
export const openDemoCloud = (
  network: Pick<Network, 'isOnline'> = ALWAYS_ONLINE,
  persistence: Persistence = inMemoryPersistence
): Cloud => {
  const app = initializeApp(DEMO_PROJECT, `phone-${getApps().length}`)

  return createCloud(...connectEmulators(initializeAuth(app, {persistence}), getFunctions(app)), network)
}
