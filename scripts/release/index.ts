import {mkdtempSync, rmSync} from 'node:fs'
import {tmpdir} from 'node:os'
import {join} from 'node:path'

import {checkAppBundles} from './checkAppBundles'
import {checkFunctions} from './checkFunctions'
import {checkNativeConfig} from './checkNativeConfig'

const CHECKS = {'Native config': checkNativeConfig, 'Cloud Functions': checkFunctions, 'App bundles': checkAppBundles}

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'lullwake-release-'))

try {
  for (const [name, runCheck] of Object.entries(CHECKS)) {
    const errorMessages = runCheck(temporaryDirectory)

    console.log(`${errorMessages.length === 0 ? 'PASS' : 'FAIL'} ${name}`)
    for (const message of errorMessages) console.error(`  ${message}`)
    if (errorMessages.length > 0) process.exitCode = 1
  }
} finally {
  rmSync(temporaryDirectory, {recursive: true, force: true})
}
