import {readFileSync} from 'node:fs'

import {initializeTestEnvironment} from '@firebase/rules-unit-testing'
import {setLogLevel} from 'firebase/firestore'

import config from '@dev/firebase.json'

const COLLECTIONS = ['entitlements', 'roles', 'backups', 'backups/owner/records', 'feedback', 'feedbackLimits']

const OPERATIONS = {
  read: collection => collection.doc('owner').get(),
  list: collection => collection.get(),
  create: collection => collection.doc('owner').set({premium: true}),
  update: collection => collection.doc('owner').update({premium: true}),
  delete: collection => collection.doc('owner').delete()
}

let environment
let clients

const prepareDocument = (path, shouldExist) =>
  environment.withSecurityRulesDisabled(context => {
    const document = context.firestore().collection(path).doc('owner')

    return shouldExist ? document.set({premium: false}) : document.delete()
  })

beforeAll(async () => {
  setLogLevel('silent')
  environment = await initializeTestEnvironment({
    projectId: 'demo-rules',
    firestore: {...config.emulators.firestore, rules: readFileSync('firestore.rules', 'utf8')}
  })
  clients = {
    owner: environment.authenticatedContext('owner').firestore(),
    stranger: environment.authenticatedContext('stranger').firestore(),
    'signed-out client': environment.unauthenticatedContext().firestore()
  }
})

afterAll(() => environment.cleanup())

describe.each(COLLECTIONS)('in %s', path => {
  test.each(['owner', 'stranger', 'signed-out client'])('the %s has only the expected access', async role => {
    const outcomes = {}

    for (const [name, runOperation] of Object.entries(OPERATIONS)) {
      await prepareDocument(path, name !== 'create')
      outcomes[name] = await runOperation(clients[role].collection(path)).then(
        () => 'allowed',
        error => error.code
      )
    }

    expect(outcomes).toEqual({
      read: path === 'entitlements' && role === 'owner' ? 'allowed' : 'permission-denied',
      list: 'permission-denied',
      create: 'permission-denied',
      update: 'permission-denied',
      delete: 'permission-denied'
    })
  })
})
