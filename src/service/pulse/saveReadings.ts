import {PulseReading} from '@data/models/Pulse'

import {Sql} from '../database/Database'
import {queueHealthWrites} from '../health/healthMarks'

/** Call it in a transaction. */
export const saveReadings = async (sql: Sql, readings: PulseReading[]): Promise<void> => {
  await sql.run(
    "REPLACE INTO readings SELECT value ->> 'id', value ->> 'takenAt', value ->> 'updatedAt', value FROM json_each(?)",
    JSON.stringify(readings)
  )
  await queueHealthWrites(sql, 'reading', readings)
}
