import {Auth, connectAuthEmulator} from 'firebase/auth'
import {connectFunctionsEmulator, Functions} from 'firebase/functions'

import config from '../firebase.json'

const {auth: authAddress, functions: functionsAddress} = config.emulators

/** The Firebase emulators treat a project id with the prefix "demo-" as offline-only. */
export const DEMO_PROJECT = {projectId: 'demo-lullwake', apiKey: 'demo-key'}

export const TEST_LOGIN = {email: 'sleeper@example.com', password: 'sleep-well'}

export const connectEmulators = (auth: Auth, functions: Functions): [Auth, Functions] => {
  connectAuthEmulator(auth, `http://${authAddress.host}:${authAddress.port}`, {disableWarnings: true})
  connectFunctionsEmulator(functions, functionsAddress.host, functionsAddress.port)

  return [auth, functions]
}
