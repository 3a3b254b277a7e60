import {RECORD_SEPARATOR, SNAPSHOT_SUFFIX, SNAPSHOT_PREFIX} from '@data/converters/serialiseSnapshot'
import {PreferenceRecord} from '@data/models/Snapshot'

import {readRecordPages} from '../backup/readRecordPages'
import {Services} from '../Services'

export const exportSnapshot = (
  {database, files}: Services,
  preferences: PreferenceRecord[],
  today: string
): Promise<void> =>
  files.share({
    name: `lullwake-snapshot-${today}.json`,
    mimeType: 'application/json',

    write: async append => {
      let separator = ''

      const appendRecords = (records: string[]): void => {
        append(separator + records.join(RECORD_SEPARATOR))
        if (records.length > 0) separator = RECORD_SEPARATOR
      }

      append(SNAPSHOT_PREFIX)
      appendRecords(preferences.map(record => JSON.stringify(record)))
      await readRecordPages(database, null, rows => appendRecords(rows.map(({body}) => body)))
      append(SNAPSHOT_SUFFIX)
    }
  })
