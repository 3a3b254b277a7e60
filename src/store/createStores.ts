import {createAudioSession} from '@service/audio/createAudioSession'
import {Services} from '@service/Services'

import {AccountStore, createAccountStore} from './account/createAccountStore'
import {createDeviceStore, DeviceStore} from './device/createDeviceStore'
import {createFeedbackStore, FeedbackStore} from './feedback/createFeedbackStore'
import {createHealthStore, HealthStore} from './health/createHealthStore'
import {createHistoryStore, HistoryStore} from './history/createHistoryStore'
import {createNightStore, NightStore} from './night/createNightStore'
import {createPremiumStore, PremiumStore} from './premium/createPremiumStore'
import {createSettingsStore, SettingsStore} from './settings/createSettingsStore'
import {createSoundStore, SoundStore} from './sound/createSoundStore'
import {createTransferStore, TransferStore} from './transfer/createTransferStore'

export interface Stores {
  account: AccountStore
  device: DeviceStore
  feedback: FeedbackStore
  health: HealthStore
  history: HistoryStore
  night: NightStore
  premium: PremiumStore
  settings: SettingsStore
  sound: SoundStore
  transfer: TransferStore
}

export interface AppDependencies {
  services: Services
  stores: Stores
}

export const createStores = (services: Services): Stores => {
  const audio = createAudioSession(services)
  const device = createDeviceStore(services)
  const history = createHistoryStore(services)
  const premium = createPremiumStore(services)
  const settings = createSettingsStore(services)
  const sound = createSoundStore(services, audio, settings)
  const baseStores = {device, history, premium, settings, sound}

  return {
    ...baseStores,
    account: createAccountStore(services, premium),
    feedback: createFeedbackStore(services),
    health: createHealthStore(services, settings),
    night: createNightStore(services, audio, baseStores),
    transfer: createTransferStore(services, settings, history)
  }
}
