import {createStore, StoreApi} from 'zustand'

import {MINUTE_MS} from '@constants/time'
import {createRetrier} from '@service/clock/createRetrier'
import {listHealthTasks} from '@service/health/healthMarks'
import {runHealthTask} from '@service/health/runHealthTask'
import {Services} from '@service/Services'
import {ignoreErrors} from '@utility/ignoreErrors'

import {SettingsStore} from '../settings/createSettingsStore'

const RETRY_MS = 5 * MINUTE_MS

interface HealthState {
  notice: 'denied' | 'unavailable' | 'writeFailed' | null
  progress: {doneCount: number; totalCount: number} | null
  actions: {
    setSyncEnabled: (shouldSync: boolean) => Promise<void>
    /** Runs the pending health tasks. Removals run even while sync is disabled. */
    syncHealth: () => Promise<boolean>
  }
}

export type HealthStore = StoreApi<HealthState>

export const createHealthStore = (services: Services, settingsStore: SettingsStore): HealthStore =>
  createStore<HealthState>()(set => {
    const {clock, database, health} = services
    const {setFields} = settingsStore.getState().actions
    const isSyncEnabled = (): boolean => settingsStore.getState().settings.healthSync

    const disableSync = (notice: HealthState['notice']): void => {
      setFields({healthSync: false})
      set({notice})
    }

    const runTasks = async (): Promise<void> => {
      const tasks = await listHealthTasks(database, isSyncEnabled())

      if (tasks.length === 0 && !isSyncEnabled()) return

      const access = await health.checkAccess()

      if (access !== 'granted') {
        if (isSyncEnabled()) disableSync(access)

        return
      }

      let failureCount = 0

      for (const [doneCount, task] of tasks.entries()) {
        if (task.state !== 'removing' && !isSyncEnabled()) break

        set({progress: {doneCount, totalCount: tasks.length}})
        await runHealthTask(services, task).catch(() => failureCount++)
      }

      set({progress: null, notice: failureCount > 0 ? 'writeFailed' : null})
      if (failureCount > 0) throw new Error(`${failureCount} of ${tasks.length} health tasks failed`)
    }

    const syncHealth = createRetrier(clock, runTasks, RETRY_MS)

    const setSyncEnabled = async (shouldSync: boolean): Promise<void> => {
      const access = shouldSync ? ((await ignoreErrors(health.requestAccess)) ?? 'denied') : null

      if (access !== 'granted') return disableSync(access)

      setFields({healthSync: true})
      set({notice: null})
      await syncHealth()
    }

    return {notice: null, progress: null, actions: {setSyncEnabled, syncHealth}}
  })
