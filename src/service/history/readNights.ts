import {NightWithPulse} from '@data/models/Night'

import {Sql} from '../database/Database'
import {queryRecords} from '../database/queryRecords'

const SELECT_NIGHTS = `
  SELECT json_set(nights.body, '$.pulseBpm', readings.body ->> 'bpm') AS body
  FROM nights LEFT JOIN readings ON readings.id = nights.body ->> 'heartRateId'`

const NEWEST_FIRST = 'ORDER BY end_at DESC, nights.id DESC LIMIT ?'

export const readNight = async (sql: Sql, id: string): Promise<NightWithPulse | null> =>
  (await queryRecords<NightWithPulse>(sql, `${SELECT_NIGHTS} WHERE nights.id = ?`, id))[0] ?? null

/** Keyset pagination, newest first. `after` is the last night of the previous page. */
export const readNightPage = (sql: Sql, limit: number, after?: NightWithPulse): Promise<NightWithPulse[]> =>
  after
    ? queryRecords(
        sql,
        `${SELECT_NIGHTS} WHERE (end_at, nights.id) < (?, ?) ${NEWEST_FIRST}`,
        after.endAt,
        after.id,
        limit
      )
    : queryRecords(sql, `${SELECT_NIGHTS} ${NEWEST_FIRST}`, limit)

/** Reads the nights dated from `firstDate` to `lastDate` inclusive, oldest first. */
export const readNightsBetween = (sql: Sql, firstDate: string, lastDate: string): Promise<NightWithPulse[]> =>
  queryRecords(sql, `${SELECT_NIGHTS} WHERE date BETWEEN ? AND ? ORDER BY date, end_at`, firstDate, lastDate)

export const readLatestNight = async (sql: Sql): Promise<NightWithPulse | null> =>
  (await readNightPage(sql, 1))[0] ?? null
