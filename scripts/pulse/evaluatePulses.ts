import {parseArgs} from 'node:util'

import {evaluateRecordings} from './evaluateRecordings'
import {evaluateSimulations} from './evaluateSimulations'

const parseClipCount = (text: string): number => {
  const clipCount = Number(text)

  if (!Number.isInteger(clipCount) || clipCount < 1)
    throw new Error(`--simulate is "${text}", but must be a positive integer`)

  return clipCount
}

/** Prints an accuracy table for a directory of recordings, or for `--simulate COUNT` simulated clips per scenario. */
export const evaluatePulses = (args: string[]): void => {
  const {values, positionals} = parseArgs({args, options: {simulate: {type: 'string'}}, allowPositionals: true})

  if (values.simulate === undefined && positionals.length === 1) {
    console.table(evaluateRecordings(positionals[0]))
  } else if (values.simulate !== undefined && positionals.length === 0) {
    console.table(evaluateSimulations(parseClipCount(values.simulate)))
  } else {
    throw new Error('Expected either one directory containing index.csv, or --simulate COUNT')
  }
}
