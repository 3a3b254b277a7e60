import {createStore, Mutate, StoreApi} from 'zustand'
import {createJSONStorage, persist} from 'zustand/middleware'
import {immer} from 'zustand/middleware/immer'

import {getNextUpdatedAt} from '@data/converters/getNextUpdatedAt'
import {decodeSettings} from '@data/decoders/settingsDecoders'
import {DEFAULT_SETTINGS, Preferences, Settings} from '@data/models/Settings'
import {Services} from '@service/Services'

/** Migration N (from 1) upgrades stored settings from format version N to N + 1. */
const MIGRATIONS: ((stored: unknown) => unknown)[] = []

interface SettingsState {
  settings: Settings
  actions: {
    /** Sets preferences and their `updatedAt` entries. */
    setPreferences: (preferences: Partial<Preferences>) => void
    /** Sets fields without changing `updatedAt`. */
    setFields: (fields: Partial<Settings>) => void
  }
}

export type SettingsStore = Mutate<StoreApi<SettingsState>, [['zustand/persist', unknown]]>

export const createSettingsStore = ({clock, keyValueStorage}: Services): SettingsStore =>
  createStore<SettingsState>()(
    persist(
      immer(set => ({
        settings: DEFAULT_SETTINGS,

        actions: {
          setPreferences: preferences =>
            set(({settings}) => {
              Object.assign(settings, preferences)
              if (preferences.alarmTime) settings.hasLocalAlarmTime = true

              for (const name of Object.keys(preferences) as (keyof Preferences)[]) {
                settings.updatedAt[name] = getNextUpdatedAt(settings.updatedAt[name], clock.now())
              }
            }),

          setFields: fields => set(({settings}) => void Object.assign(settings, fields))
        }
      })),
      {
        name: 'lullwake.settings',
        version: MIGRATIONS.length + 1,
        storage: createJSONStorage(() => keyValueStorage),
        skipHydration: true,
        partialize: ({settings}): unknown => settings,
        migrate: (stored, version) => MIGRATIONS.slice(version - 1).reduce((settings, step) => step(settings), stored),
        merge: (stored, state) => ({...state, settings: {...DEFAULT_SETTINGS, ...decodeSettings(stored)}})
      }
    )
  )
