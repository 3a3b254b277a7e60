import type {FrameSample} from '@data/models/Pulse'

import {parseTable, type TableRow} from './parseTable'

const MAX_CHANNEL = 255

const readNumber = (row: TableRow, column: string): number => {
  const value = row.number(column)

  if (value === null) throw new Error(`Line ${row.line}: ${column} is empty`)

  return value
}

const readChannel = (row: TableRow, column: string): number => {
  const value = readNumber(row, column)

  if (value < 0 || value > MAX_CHANNEL) {
    throw new Error(`Line ${row.line}: ${column} is ${value}, but a channel runs from 0 to ${MAX_CHANNEL}`)
  }

  return value
}

/** Reads a `t_ms,r,g,b` table with one row per frame, in the order they were filmed. */
export const parsePulseRecording = (text: string): FrameSample[] => {
  const rows = parseTable(text, ['t_ms', 'r', 'g', 'b'])

  const frames = rows.map(row => ({
    timeMs: readNumber(row, 't_ms'),
    red: readChannel(row, 'r'),
    green: readChannel(row, 'g'),
    blue: readChannel(row, 'b')
  }))

  const backwards = rows.find((_, at) => at > 0 && frames[at].timeMs < frames[at - 1].timeMs)

  if (frames.length === 0) throw new Error('There are no frames under the header')
  if (backwards)
    throw new Error(`Line ${backwards.line}: t_ms is "${backwards.text('t_ms')}", which is earlier than the row before`)

  return frames
}
