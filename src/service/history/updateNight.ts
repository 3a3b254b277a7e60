import {getNextUpdatedAt} from '@data/converters/getNextUpdatedAt'
import {Diary} from '@data/models/Diary'
import {Night} from '@data/models/Night'

import {Sql} from '../database/Database'
import {queryRecords} from '../database/queryRecords'

type NightEdit = Partial<Pick<Night, keyof Diary | 'heartRateId'>>

/** Call it in a transaction. */
export const updateNight = async (sql: Sql, id: string, edit: NightEdit, now: number): Promise<void> => {
  const [night] = await queryRecords<Night>(sql, 'SELECT body FROM nights WHERE id = ?', id)

  if (!night) return

  const updatedAt = getNextUpdatedAt(night.updatedAt, now)

  await sql.run(
    'UPDATE nights SET body = ?, updated_at = ? WHERE id = ?',
    JSON.stringify({...night, ...edit, updatedAt}),
    updatedAt,
    id
  )
}
