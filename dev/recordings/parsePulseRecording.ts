import type {FrameSample} from '@data/models/Pulse'

import {parseTable, type TableRow} from './parseTable'

const MAX_CHANNEL_VALUE = 255

const readNumber = (row: TableRow, column: string): number => {
  const value = row.number(column)

  if (value === null) throw new Error(`Line ${row.line}: ${column} is empty`)

  return value
}

const readChannel = (row: TableRow, column: string): number => {
  const value = readNumber(row, column)

  if (value < 0 || value > MAX_CHANNEL_VALUE) {
    throw new Error(`Line ${row.line}: ${column} is ${value}, but must be in the range 0 to ${MAX_CHANNEL_VALUE}`)
  }

  return value
}

/** Parses a `t_ms,r,g,b` table with one row per frame, sorted by `t_ms`. */
export const parsePulseRecording = (text: string): FrameSample[] => {
  const rows = parseTable(text, ['t_ms', 'r', 'g', 'b'])

  const frames = rows.map(row => ({
    timeMs: readNumber(row, 't_ms'),
    red: readChannel(row, 'r'),
    green: readChannel(row, 'g'),
    blue: readChannel(row, 'b')
  }))

  if (frames.length === 0) throw new Error('The table has no data rows')

  const unsortedIndex = frames.findIndex((frame, index) => index > 0 && frame.timeMs < frames[index - 1].timeMs)

  if (unsortedIndex >= 0) {
    const row = rows[unsortedIndex]
    const previousRow = rows[unsortedIndex - 1]

    throw new Error(
      `Line ${row.line}: t_ms decreases from "${previousRow.text('t_ms')}" to "${row.text('t_ms')}". ` +
        'Sort the rows by t_ms and remove any thousands separators'
    )
  }

  return frames
}
