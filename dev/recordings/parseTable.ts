import Papa from 'papaparse'

export interface TableRow {
  line: number
  /** The trimmed cell, or '' when it or its column is missing. */
  text: (column: string) => string
  /** Null for an empty cell. Throws, naming the line, on anything else that is no number. */
  number: (column: string) => number | null
}

const DELIMITERS = [',', ';', '\t', '|']
const DECIMAL = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i

const toColumnName = (cell: string): string => cell.trim().toLowerCase()

const toRow = (header: string[], cells: string[], line: number): TableRow => {
  const text = (column: string): string => cells[header.indexOf(column)]?.trim() ?? ''

  const number = (column: string): number | null => {
    const cell = text(column)

    if (cell === '') return null
    if (!DECIMAL.test(cell)) throw new Error(`Line ${line}: ${column} is "${cell}", which is not a number`)

    return Number(cell.replace(',', '.'))
  }

  if (cells.slice(header.length).some(cell => cell.trim() !== '')) {
    throw new Error(`Line ${line} has more cells than the header`)
  }

  return {line, text, number}
}

/** Reads the rows under the first line that names all of `columns`, in any order or letter case. */
export const parseTable = (text: string, columns: string[]): TableRow[] => {
  for (const delimiter of DELIMITERS) {
    const {data} = Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), {delimiter})
    const headerAt = data.findIndex(cells => columns.every(column => cells.map(toColumnName).includes(column)))

    if (headerAt < 0) continue

    const header = data[headerAt].map(toColumnName)

    return data.flatMap((cells, at) =>
      at > headerAt && cells.some(cell => cell.trim() !== '') ? [toRow(header, cells, at + 1)] : []
    )
  }

  throw new Error(`No header with the columns ${columns.join(', ')}. Is this a UTF-8 CSV file?`)
}
