import {Epoch} from '@data/models/Epoch'
import {OpenNight} from '@data/models/OpenNight'

import {advanceNight} from './advanceNight'
import {getLastEpochEnd} from './nightExpiry'
import {Sql} from '../database/Database'
import {queryRecords} from '../database/queryRecords'

export interface StoredNight {
  night: OpenNight
  epochs: Epoch[]
}

const SELECT_EPOCHS = 'SELECT body FROM open_epochs WHERE night_id = ? ORDER BY epoch_index'

/** Newest first, with alarms rescheduled for `timeZone`. There is more than one only after storage has failed. */
export const readOpenNights = async (sql: Sql, timeZone: string): Promise<StoredNight[]> => {
  const nights = await queryRecords<OpenNight>(sql, 'SELECT body FROM open_nights ORDER BY rowid DESC')

  return Promise.all(
    nights.map(async night => {
      const epochs = await queryRecords<Epoch>(sql, SELECT_EPOCHS, night.id)

      return {night: advanceNight(night, {type: 'timeZoneChecked', timeZone}, getLastEpochEnd(night, epochs)), epochs}
    })
  )
}
