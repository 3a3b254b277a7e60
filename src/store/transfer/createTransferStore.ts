import {createStore, StoreApi} from 'zustand'

import {mergePreferences, toPreferenceRecords} from '@data/converters/preferenceRecords'
import {PreferenceRecord} from '@data/models/Snapshot'
import {backUpToCloud} from '@service/backup/backUpToCloud'
import {RestoreResult} from '@service/backup/mergeSnapshot'
import {restoreFromCloud} from '@service/backup/restoreFromCloud'
import {restoreFromFile} from '@service/backup/restoreFromFile'
import {Cloud} from '@service/cloud/Cloud'
import {exportDiary} from '@service/export/exportDiary'
import {exportSnapshot} from '@service/export/exportSnapshot'
import {Services} from '@service/Services'
import {getLocalDate, toIso} from '@utility/wallClock'

import {describeRestore} from './describeRestore'
import {HistoryStore} from '../history/createHistoryStore'
import {SettingsStore} from '../settings/createSettingsStore'

export type TransferJob = 'backUp' | 'restoreFromCloud' | 'restoreFromFile' | 'exportDiary' | 'exportSnapshot'

interface TransferState {
  /** At most one job runs at a time. */
  job: TransferJob | null
  /** From 0 to 1. */
  progress: number
  actions: {
    backUp: (cloud: Cloud, userId: string) => Promise<void>
    /** Both restores resolve to a user-facing summary, or to null if there is no backup or file. */
    restoreFromCloud: (cloud: Cloud, userId: string) => Promise<string | null>
    restoreFromFile: () => Promise<string | null>
    exportDiary: () => Promise<void>
    exportSnapshot: () => Promise<void>
  }
}

export type TransferStore = StoreApi<TransferState>

/** Runs backup, restore and export jobs. */
export const createTransferStore = (
  services: Services,
  settingsStore: SettingsStore,
  history: HistoryStore
): TransferStore =>
  createStore<TransferState>()(set => {
    const {clock, database} = services
    const {setFields} = settingsStore.getState().actions
    const onProgress = (progress: number): void => set({progress})
    const getToday = (): string => getLocalDate(clock.now(), clock.getTimeZone())
    const getPreferences = (): PreferenceRecord[] => toPreferenceRecords(settingsStore.getState().settings)

    const runJob = <Result>(job: TransferJob, task: () => Promise<Result>): Promise<Result> => {
      set({job, progress: 0})

      return task().finally(() => set({job: null}))
    }

    const applyRestore = (restored: RestoreResult | null): string | null => {
      if (!restored) return null

      const {settings} = settingsStore.getState()
      const merged = mergePreferences(settings, restored.preferences)

      setFields(merged)
      history.getState().actions.invalidateQueries()

      return describeRestore(restored.changes, merged !== settings)
    }

    return {
      job: null,
      progress: 0,

      actions: {
        backUp: (cloud, userId) =>
          runJob('backUp', async () => {
            await backUpToCloud(cloud, database, getPreferences(), onProgress)
            setFields({backupUserId: userId, lastBackupAt: toIso(clock.now())})
          }),

        restoreFromCloud: (cloud, userId) =>
          runJob('restoreFromCloud', async () => {
            const summary = applyRestore(await restoreFromCloud(cloud, database, onProgress))

            if (summary && !settingsStore.getState().settings.backupUserId) setFields({backupUserId: userId})

            return summary
          }),

        restoreFromFile: () => runJob('restoreFromFile', () => restoreFromFile(services).then(applyRestore)),
        exportDiary: () => runJob('exportDiary', () => exportDiary(services, getToday())),
        exportSnapshot: () => runJob('exportSnapshot', () => exportSnapshot(services, getPreferences(), getToday()))
      }
    }
  })
