import {RecordRow} from './readRecordPages'
import {Sql} from '../database/Database'

/** Records which versions the backup `backupId` contains. The id differs per account and changes after a deletion. */
export const markSent = (sql: Sql, backupId: string, records: Omit<RecordRow, 'body'>[]): Promise<void> =>
  sql.run(
    'REPLACE INTO backup_marks SELECT value ->> 0, value ->> 1, ? FROM json_each(?)',
    backupId,
    JSON.stringify(records.map(({id, updatedAt}) => [id, updatedAt]))
  )
