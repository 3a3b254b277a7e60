import {Epoch} from '@data/models/Epoch'
import {OpenNight} from '@data/models/OpenNight'

import {Sql} from '../database/Database'
import {queryRecords} from '../database/queryRecords'

export interface StoredNight {
  night: OpenNight
  epochs: Epoch[]
}

/** Newest first. There is more than one only after storage has failed. */
export const readOpenNights = async (sql: Sql): Promise<StoredNight[]> => {
  const nights = await queryRecords<OpenNight>(sql, 'SELECT body FROM open_nights ORDER BY rowid DESC')

  return Promise.all(
    nights.map(async night => ({
      night,
      epochs: await queryRecords<Epoch>(
        sql,
        'SELECT body FROM open_epochs WHERE night_id = ? ORDER BY epoch_index',
        night.id
      )
    }))
  )
}
