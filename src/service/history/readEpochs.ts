import {EpochColumns} from '@data/models/Epoch'

import {Sql} from '../database/Database'
import {queryRecords} from '../database/queryRecords'

export const readEpochs = async (sql: Sql, nightId: string): Promise<EpochColumns | null> =>
  (await queryRecords<EpochColumns>(sql, 'SELECT body FROM night_epochs WHERE night_id = ?', nightId))[0] ?? null
