import {PulseReading} from '@data/models/Pulse'

import {Sql} from '../database/Database'

export const saveReadings = (sql: Sql, readings: PulseReading[]): Promise<void> =>
  sql.run(
    "REPLACE INTO readings SELECT value ->> 'id', value ->> 'takenAt', value ->> 'updatedAt', value FROM json_each(?)",
    JSON.stringify(readings)
  )
