import {parseArgs} from 'node:util'

import {analysePulseFile} from './analysePulseFile'
import {printLinePerFile} from '../cli/printLinePerFile'

/** Prints `{file, bpm, reason}` for each clip. */
export const replayPulses = (args: string[]): void => {
  const {values, positionals: files} = parseArgs({
    args,
    options: {'skip-finger-check': {type: 'boolean', default: false}},
    allowPositionals: true
  })

  if (files.length === 0) throw new Error('Expected at least one file with the columns t_ms,r,g,b')

  printLinePerFile(files, file => analysePulseFile(file, values['skip-finger-check']))
}
