import {DAY_MS, EPOCH_MS} from '@constants/time'
import {EpochSeries} from '@data/models/Epoch'
import {Stage, STAGES} from '@data/models/Stage'

import {parseTable, TableRow} from './parseTable'

export interface NightRecording {
  /** One value per epoch from the first row's on. An epoch that the file skips is a gap. */
  activity: EpochSeries
  labels: (Stage | null)[]
  /** Where each row of the file stands in `activity` and `labels`. */
  rowEpochs: number[]
}

const MAX_DAYS = 14
const MAX_EPOCHS = (MAX_DAYS * DAY_MS) / EPOCH_MS

const badCell = (row: TableRow, column: string, reason: string): Error =>
  new Error(`Line ${row.line}: ${column} is "${row.text(column)}", ${reason}`)

const readEpoch = (row: TableRow): number => {
  const epoch = row.number('epoch')

  if (epoch === null || !Number.isInteger(epoch) || epoch < 0) {
    throw badCell(row, 'epoch', 'but must be a whole number, 0 or more')
  }

  return epoch
}

const readActivity = (row: TableRow): number | null => {
  const activity = row.number('activity')

  if (activity !== null && (activity < 0 || activity === Infinity)) {
    throw badCell(row, 'activity', 'but must be a finite number, 0 or more. Leave it empty for a gap')
  }

  return activity
}

const readLabel = (row: TableRow): Stage | null => {
  const name = row.text('stage').toLowerCase()
  const stage = STAGES.find(known => known === name)

  if (name !== '' && !stage) throw badCell(row, 'stage', `but must be ${STAGES.join(', ')} or empty`)

  return stage ?? null
}

/** Reads an `epoch,activity[,stage]` table with one row per 30 s. */
export const parseNightRecording = (text: string): NightRecording => {
  const rows = parseTable(text, ['epoch', 'activity'])

  if (rows.length === 0) throw new Error('The file has no rows under its header')

  const firstEpoch = readEpoch(rows[0])
  const rowEpochs = rows.map(row => readEpoch(row) - firstEpoch)

  rowEpochs.forEach((epoch, at) => {
    if (at > 0 && epoch <= rowEpochs[at - 1]) {
      throw badCell(rows[at], 'epoch', `after ${rows[at - 1].text('epoch')}. List each epoch once, in rising order`)
    }

    if (epoch >= MAX_EPOCHS) {
      throw badCell(rows[at], 'epoch', `over ${MAX_DAYS} days after the first. Epochs count steps of 30 s`)
    }
  })

  const length = rowEpochs[rowEpochs.length - 1] + 1
  const activity = new Array<number | null>(length).fill(null)
  const labels = new Array<Stage | null>(length).fill(null)

  rows.forEach((row, at) => {
    activity[rowEpochs[at]] = readActivity(row)
    labels[rowEpochs[at]] = readLabel(row)
  })

  return {activity, labels, rowEpochs}
}
