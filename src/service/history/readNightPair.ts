import {NightWithPulse} from '@data/models/Night'

import {readNight, readNightPage} from './readNights'
import {Sql} from '../database/Database'

/** Reads the nights in `selectedIds`, padded to two with the most recent other nights. */
export const readNightPair = async (sql: Sql, selectedIds: string[]): Promise<NightWithPulse[]> => {
  const selected = await Promise.all(selectedIds.map(id => readNight(sql, id)))
  const others = (await readNightPage(sql, 2)).filter(({id}) => !selectedIds.includes(id))

  return [...selected.filter(night => night !== null), ...others].slice(0, 2)
}
