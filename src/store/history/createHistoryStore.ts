import {createStore, StoreApi} from 'zustand'

import {Diary, NOTE_MAX_LENGTH} from '@data/models/Diary'
import {createRetrier} from '@service/clock/createRetrier'
import {deleteRecord} from '@service/database/deleteRecord'
import {updateNight} from '@service/history/updateNight'
import {Measurement} from '@service/pulse/findNightLink'
import {saveMeasurement} from '@service/pulse/saveMeasurement'
import {Services} from '@service/Services'

interface HistoryState {
  /** Incremented on each change to nights or readings, which makes `useRecords` query again. */
  revision: number
  hasUnsavedDiary: boolean
  actions: {
    invalidateQueries: () => void
    /** Retries until the write succeeds. */
    saveDiary: (nightId: string, diary: Diary) => Promise<void>
    savePulse: (measurement: Measurement) => Promise<void>
    removeRecord: (kind: 'night' | 'reading', id: string) => Promise<void>
  }
}

export type HistoryStore = StoreApi<HistoryState>

export const createHistoryStore = (services: Services): HistoryStore =>
  createStore<HistoryState>()(set => {
    const {clock, database} = services
    const unsavedDiaries = new Map<string, Diary>()
    const invalidateQueries = (): void => set(({revision}) => ({revision: revision + 1}))

    const saveDiaries = createRetrier(clock, async () => {
      for (const [nightId, diary] of [...unsavedDiaries]) {
        await database.transaction(sql => updateNight(sql, nightId, diary, clock.now()))
        if (unsavedDiaries.get(nightId) === diary) unsavedDiaries.delete(nightId)
        invalidateQueries()
      }

      set({hasUnsavedDiary: false})
    })

    return {
      revision: 0,
      hasUnsavedDiary: false,

      actions: {
        invalidateQueries,

        saveDiary: async (nightId, diary) => {
          // IME composition can exceed the field's maxLength, and the snapshot decoder rejects a longer note.
          unsavedDiaries.set(nightId, {...diary, note: diary.note.slice(0, NOTE_MAX_LENGTH)})
          if (!(await saveDiaries())) set({hasUnsavedDiary: true})
        },

        savePulse: measurement => saveMeasurement(services, measurement).then(invalidateQueries),
        removeRecord: (kind, id) => deleteRecord(database, kind, id, clock.now()).then(invalidateQueries)
      }
    }
  })
