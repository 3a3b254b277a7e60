import {readFileSync} from 'node:fs'
import {join} from 'node:path'

import {checkModulePaths} from './checkModulePaths'
import {compareNames} from './compareNames'
import {runCommand} from './runCommand'

const DEPLOYED_FUNCTIONS = ['backupSnapshot', 'deleteAccount', 'deleteBackup', 'restoreSnapshot', 'sendFeedback']

/** Builds the Cloud Functions, and checks the bundle's modules and exports. */
export const checkFunctions = (temporaryDirectory: string): string[] => {
  const metafilePath = join(temporaryDirectory, 'functions.json')

  runCommand(`npm run -s build:functions -- --metafile="${metafilePath}"`)

  const {inputs} = JSON.parse(readFileSync(metafilePath, 'utf8'))
  const exportNames = JSON.parse(runCommand(`node -p "JSON.stringify(Object.keys(require('./functions')))"`))

  return [
    ...checkModulePaths('functions', Object.keys(inputs), 'functions/src/index.ts'),
    ...compareNames('function export', exportNames, DEPLOYED_FUNCTIONS)
  ]
}
