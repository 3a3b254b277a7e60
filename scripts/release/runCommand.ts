import {execSync} from 'node:child_process'

// METADATA_SERVER_DETECTION stops Google's client libraries from probing for a cloud metadata server.
const env = {...process.env, EXPO_OFFLINE: '1', METADATA_SERVER_DETECTION: 'none'}

/** Returns the standard output of `commandLine`. Throws if its exit code is not 0. */
export const runCommand = (commandLine: string): string =>
  execSync(commandLine, {env, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit']})
