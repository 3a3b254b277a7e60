import {execSync, spawn, spawnSync} from 'node:child_process'
import {cpSync} from 'node:fs'
import {parseArgs} from 'node:util'

import {DEMO_PROJECT} from './demoProject'
import {startMailCatcher} from './startMailCatcher'

// Runs an npm script while the Firebase emulators and the mail catcher are running, with the test login created.

const PREREQUISITES = {Java: 'java -version', 'the Firebase CLI': 'firebase --version'}

const {values, positionals} = parseArgs({options: {optional: {type: 'boolean'}}, allowPositionals: true})
const [script, ...scriptArgs] = positionals
// In development, the Auth emulator's log shows the password reset links.
const logVerbosity = values.optional ? 'INFO' : 'SILENT'
const runFromRoot = 'npm --prefix .. run -s'
const command = `${runFromRoot} ${script} -- ${scriptArgs.join(' ')}`

// METADATA_SERVER_DETECTION stops Google's client libraries from probing for a cloud metadata server.
const env = {...process.env, npm_config_offline: 'true', METADATA_SERVER_DETECTION: 'none'}

const runCommand = (commandLine: string): void => {
  // SIGINT goes to the whole process group. Ignore it here, and exit once the child has shut down.
  process.on('SIGINT', () => undefined)
  spawn(commandLine, {cwd: 'dev', env, shell: true, stdio: 'inherit'}).on('exit', code => process.exit(code ?? 1))
}

const missing = Object.entries(PREREQUISITES)
  .filter(([, probe]) => spawnSync(probe, {env, shell: true}).status !== 0)
  .map(([name]) => name)
  .join(' and ')

if (!missing) {
  execSync('npm run -s build:functions -w dev', {stdio: 'inherit'})
  // The Firebase CLI reads no file outside the directory of its firebase.json.
  cpSync('firestore.rules', 'dev/build/firestore.rules')
  startMailCatcher()
  runCommand(
    `firebase emulators:exec --project ${DEMO_PROJECT.projectId} --log-verbosity ${logVerbosity} "${runFromRoot} dev:login && ${command}"`
  )
} else if (values.optional) {
  console.warn(`Could not find ${missing}. Starting without sign-in, backup and feedback.`)
  runCommand(command)
} else {
  console.error(`This needs ${missing} on PATH. See the README.`)
  process.exit(1)
}
