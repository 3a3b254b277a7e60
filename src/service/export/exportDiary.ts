import Papa from 'papaparse'

import {readNightPage} from '../history/readNights'
import {Services} from '../Services'
import {DIARY_COLUMNS} from './diaryColumns'

const PAGE_SIZE = 200

// Excel needs the BOM to read the file as UTF-8.
const BYTE_ORDER_MARK = '\ufeff'

// Papa Parse's default pattern does not match multi-line formulas.
const FORMULA_START = /^\s*[=+\-@]|^[\t\r]/

const formatCsvRows = (rows: unknown[][]): string =>
  `${Papa.unparse(rows, {escapeFormulae: FORMULA_START, quotes: cell => /[;\t]/.test(String(cell))})}\r\n`

/** Shares every night as a CSV sleep diary, newest first. */
export const exportDiary = ({database, files}: Services, today: string): Promise<void> =>
  files.share({
    name: `lullwake-diary-${today}.csv`,
    mimeType: 'text/csv',

    write: async append => {
      append(BYTE_ORDER_MARK + formatCsvRows([Object.keys(DIARY_COLUMNS)]))

      let nights = await readNightPage(database, PAGE_SIZE)

      while (nights.length > 0) {
        append(formatCsvRows(nights.map(night => Object.values(DIARY_COLUMNS).map(read => read(night)))))
        nights = await readNightPage(database, PAGE_SIZE, nights.at(-1))
      }
    }
  })
