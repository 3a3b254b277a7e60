import {readFileSync} from 'node:fs'
import {join} from 'node:path'

import {groups} from 'd3-array'

import {parseTable, type TableRow} from '@dev/recordings/parseTable'
import {messageOf} from '@utility/messageOf'

import {analysePulseFile} from './analysePulseFile'
import {type Attempt, scoreAttempts} from './scoreAttempts'

// This study's camera was balanced so that a fingertip does not look red.
const SOURCE_WITHOUT_RED = 'uw'

const attemptClip = (folder: string, row: TableRow): Attempt => {
  try {
    const referenceBpm = row.number('reference_bpm')
    const file = join(folder, `${row.text('clip')}.csv`)

    if (referenceBpm === null) throw new Error('index.csv gives no reference_bpm')

    return {referenceBpm, result: analysePulseFile(file, row.text('source') === SOURCE_WITHOUT_RED)}
  } catch (error) {
    throw new Error(`${row.text('clip')}: ${messageOf(error)}`)
  }
}

/** Scores the clips of a folder against its index.csv, source by source. */
export const evaluatePulses = (args: string[]): void => {
  if (args.length !== 1) throw new Error('Name one folder, with an index.csv in it')

  const [folder] = args
  const rows = parseTable(readFileSync(join(folder, 'index.csv'), 'utf8'), ['clip', 'reference_bpm'])

  if (rows.length === 0) throw new Error('index.csv lists no clips')

  const scores = groups(rows, row => row.text('source') || 'all').map(([source, clips]) => [
    source,
    scoreAttempts(clips.map(row => attemptClip(folder, row)))
  ])

  console.table(Object.fromEntries(scores))
}
