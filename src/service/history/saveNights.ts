import {isStaged} from '@analysis/night/isStaged'
import {NightRecord} from '@data/models/Night'

import {Sql} from '../database/Database'
import {queueHealthWrites} from '../health/healthMarks'

/** Upserts nights with their epochs. Call it in a transaction. */
export const saveNights = async (sql: Sql, records: NightRecord[]): Promise<void> => {
  await sql.run(
    `REPLACE INTO nights
     SELECT value ->> 'id', value ->> 'date', value ->> 'endAt', value ->> 'updatedAt', value FROM json_each(?)`,
    JSON.stringify(records.map(({epochs, ...night}) => night))
  )
  await sql.run(
    'REPLACE INTO night_epochs SELECT key, value FROM json_each(?)',
    JSON.stringify(Object.fromEntries(records.map(({id, epochs}) => [id, epochs])))
  )
  await queueHealthWrites(sql, 'night', records.filter(isStaged))
}
