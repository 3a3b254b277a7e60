import {readFileSync} from 'node:fs'
import {join} from 'node:path'

import {checkModulePaths} from './checkModulePaths'
import {runCommand} from './runCommand'

const PLATFORMS = ['ios', 'android']

const readModulePaths = (outputDirectory: string, platform: string): string[] => {
  const {fileMetadata} = JSON.parse(readFileSync(join(outputDirectory, 'metadata.json'), 'utf8'))
  const {sources} = JSON.parse(readFileSync(join(outputDirectory, `${fileMetadata[platform].bundle}.map`), 'utf8'))

  return sources.map((source: string) => source.replace(/^\//, ''))
}

/** Exports the release bundles, and checks the modules that their source maps list. */
export const checkAppBundles = (temporaryDirectory: string): string[] => {
  const outputDirectory = join(temporaryDirectory, 'app')
  const platformFlags = PLATFORMS.map(platform => `--platform ${platform}`).join(' ')
  // The Hermes compiler has no Linux Arm binary.
  const bytecodeFlag = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : ''

  runCommand(`npx expo export ${platformFlags} ${bytecodeFlag} --source-maps --output-dir "${outputDirectory}"`)

  return PLATFORMS.flatMap(platform =>
    checkModulePaths(platform, readModulePaths(outputDirectory, platform), 'index.ts')
  )
}
