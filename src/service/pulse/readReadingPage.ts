import {PulseReading} from '@data/models/Pulse'

import {Sql} from '../database/Database'
import {queryRecords} from '../database/queryRecords'

export interface ListedReading extends PulseReading {
  isMorning: boolean
}

const SELECT_READINGS = `
  SELECT json_set(readings.body, '$.isMorning', json(iif(nights.body ->> 'heartRateId' = readings.id, 'true', 'false')))
    AS body
  FROM readings LEFT JOIN nights ON nights.id = readings.body ->> 'nightId'`

const NEWEST_FIRST = 'ORDER BY taken_at DESC, readings.id DESC LIMIT ?'

/** Keyset pagination, newest first. `after` is the last reading of the previous page. */
export const readReadingPage = (sql: Sql, limit: number, after?: ListedReading): Promise<ListedReading[]> =>
  after
    ? queryRecords(
        sql,
        `${SELECT_READINGS} WHERE (taken_at, readings.id) < (?, ?) ${NEWEST_FIRST}`,
        after.takenAt,
        after.id,
        limit
      )
    : queryRecords(sql, `${SELECT_READINGS} ${NEWEST_FIRST}`, limit)
