import {readFileSync} from 'node:fs'
import {join} from 'node:path'

import {groups} from 'd3-array'

import {parseTable, type TableRow} from '@dev/recordings/parseTable'
import {messageOf} from '@utility/messageOf'

import {analysePulseFile} from './analysePulseFile'
import {type AccuracyRow, computeAccuracy, type Measurement} from './computeAccuracy'

// This source's frames have low red saturation, so they would fail the finger check.
const UNSATURATED_SOURCE = 'uw'

const measureClip = (directory: string, row: TableRow): Measurement => {
  try {
    const referenceBpm = row.number('reference_bpm')
    const file = join(directory, `${row.text('clip')}.csv`)

    if (referenceBpm === null) throw new Error(`reference_bpm is empty on line ${row.line} of index.csv`)

    return {referenceBpm, result: analysePulseFile(file, row.text('source') === UNSATURATED_SOURCE)}
  } catch (error) {
    throw new Error(`${row.text('clip')}: ${messageOf(error)}`)
  }
}

/** Returns the accuracy per source for the clips listed in the index.csv of `directory`. */
export const evaluateRecordings = (directory: string): Record<string, AccuracyRow> => {
  const rows = parseTable(readFileSync(join(directory, 'index.csv'), 'utf8'), ['clip', 'reference_bpm'])

  if (rows.length === 0) throw new Error('index.csv has no data rows')

  return Object.fromEntries(
    groups(rows, row => row.text('source') || 'all').map(([source, sourceRows]) => [
      source,
      computeAccuracy(sourceRows.map(row => measureClip(directory, row)))
    ])
  )
}
