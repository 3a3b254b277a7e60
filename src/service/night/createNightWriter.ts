import {Epoch} from '@data/models/Epoch'
import {NightRecord} from '@data/models/Night'
import {OpenNight} from '@data/models/OpenNight'

import {createRetrier} from '../clock/createRetrier'
import {saveNights} from '../history/saveNights'
import {Services} from '../Services'

export interface NightWriter {
  writeState: (night: OpenNight) => void
  writeEpoch: (epoch: Epoch) => void
  /** Replaces the open night's rows with `record`, if any. Resolves to whether the first attempt succeeded. */
  close: (record: NightRecord | null, onClosed: () => void) => Promise<boolean>
}

/** Persists a night incrementally. Failed writes are buffered in memory and retried. */
export const createNightWriter = ({clock, database}: Services, nightId: string): NightWriter => {
  const pendingEpochs: Epoch[] = []
  let state: OpenNight | undefined
  let writtenState: OpenNight | undefined
  let isClosing = false

  const flushWrites = createRetrier(clock, async () => {
    if (isClosing) return

    const night = state
    const epochs = [...pendingEpochs]

    if (night !== writtenState) {
      await database.run(
        'INSERT INTO open_nights VALUES (?, ?) ON CONFLICT DO UPDATE SET body = excluded.body',
        nightId,
        JSON.stringify(night)
      )
      writtenState = night
    }

    if (epochs.length > 0) {
      await database.run(
        "REPLACE INTO open_epochs SELECT ?, value ->> 'index', value FROM json_each(?)",
        nightId,
        JSON.stringify(epochs)
      )
      pendingEpochs.splice(0, epochs.length)
    }
  })

  return {
    writeState: night => {
      state = night
      void flushWrites()
    },

    writeEpoch: epoch => {
      pendingEpochs.push(epoch)
      void flushWrites()
    },

    close: (record, onClosed) => {
      isClosing = true

      return createRetrier(clock, async () => {
        await database.transaction(async sql => {
          if (record) await saveNights(sql, [record])
          await sql.run('DELETE FROM open_nights WHERE id = ?', nightId)
        })
        onClosed()
      })()
    }
  }
}
