import {createStore, StoreApi} from 'zustand'

import {resolveSounds} from '@analysis/premium/resolveSounds'
import {NightKind} from '@data/models/OpenNight'
import {AudioSession} from '@service/audio/createAudioSession'
import {createNightController, NightResult} from '@service/night/createNightController'
import {ActiveNight} from '@service/night/startNightSession'
import {Services} from '@service/Services'
import {ignoreErrors} from '@utility/ignoreErrors'

import {DeviceStore} from '../device/createDeviceStore'
import {HistoryStore} from '../history/createHistoryStore'
import {PremiumStore} from '../premium/createPremiumStore'
import {SettingsStore} from '../settings/createSettingsStore'
import {isSnoreDetectionOn} from '../settings/isSnoreDetectionOn'
import {SoundStore} from '../sound/createSoundStore'

interface NightState {
  activeNight: ActiveNight | null
  /** Result of the last night, until the UI has handled it. */
  lastResult: NightResult | null
  actions: {
    recoverNight: () => Promise<unknown>
    startNight: (kind: NightKind) => void
    snoozeAlarm: () => void
    endNight: (endReason: 'saved' | 'discarded') => Promise<void>
    clearLastResult: () => void
  }
}

export type NightStore = StoreApi<NightState>

interface StoreDependencies {
  device: DeviceStore
  history: HistoryStore
  premium: PremiumStore
  settings: SettingsStore
  sound: SoundStore
}

export const createNightStore = (services: Services, audio: AudioSession, stores: StoreDependencies): NightStore =>
  createStore<NightState>()((set, get) => {
    const {playSoundscape, stopSoundscape} = stores.sound.getState().actions

    const controller = createNightController(services, audio, {
      onChange: activeNight => {
        if (!activeNight || activeNight.night.phase.name === 'ringing') stopSoundscape()
        set({activeNight})
      },

      onEnd: lastResult => {
        set({lastResult: lastResult.endReason === 'discarded' ? null : lastResult})
        stores.history.getState().actions.invalidateQueries()
        void ignoreErrors(() => services.notifier.dismiss('appClosed'))
      }
    })

    const startNight = (kind: NightKind): void => {
      if (get().activeNight) return

      const {settings, actions} = stores.settings.getState()
      const {alarmSound, song, soundscape} = resolveSounds(settings, stores.premium.getState().access)
      const usesMotion = kind !== 'alarmOnly'
      const windowMin = usesMotion ? settings.smartWindowMin : 0
      const alarm = {time: settings.alarmTime, windowMin, soundId: alarmSound.id, songId: song?.id ?? null}

      controller.startNight({
        alarm: kind === 'noAlarm' ? null : alarm,
        usesMotion,
        usesMicrophone: isSnoreDetectionOn(settings, stores.device.getState().permissions.microphone),
        soundscapeId: soundscape?.id ?? null
      })

      if (soundscape) playSoundscape(soundscape)
      if (kind !== 'noAlarm') actions.setFields({hasLocalAlarmTime: true, hasSeenAlarmTips: true})
    }

    return {
      activeNight: null,
      lastResult: null,
      actions: {...controller, startNight, clearLastResult: () => set({lastResult: null})}
    }
  })
