import {readFileSync} from 'node:fs'

import {initializeTestEnvironment} from '@firebase/rules-unit-testing'

import {DEMO_PROJECT} from '@dev/backend/demoProject'
import {openDemoCloud} from '@dev/backend/openDemoCloud'
import config from '@dev/firebase.json'
import {createSubscriber, createUser, setEntitlement} from '@test/server/users'

const SNAPSHOT_TEXT = readFileSync('test/fixtures/version1/snapshot.json', 'utf8')
const SNAPSHOT = JSON.parse(SNAPSHOT_TEXT)
const REQUEST = {snapshot: SNAPSHOT_TEXT}

let environment

const readServerData = async userId => {
  let serverData

  await environment.withSecurityRulesDisabled(async context => {
    const firestore = context.firestore()

    serverData = {
      hasEntitlement: (await firestore.doc(`entitlements/${userId}`).get()).exists,
      hasBackup: (await firestore.doc(`backups/${userId}`).get()).exists,
      recordCount: (await firestore.collection(`backups/${userId}/records`).get()).size
    }
  })

  return serverData
}

const expectNoBackup = async userId =>
  expect(await readServerData(userId)).toMatchObject({hasBackup: false, recordCount: 0})

beforeAll(async () => {
  environment = await initializeTestEnvironment({
    projectId: DEMO_PROJECT.projectId,
    firestore: config.emulators.firestore
  })
})

afterAll(() => environment.cleanup())

test.each(['backupSnapshot', 'restoreSnapshot', 'deleteBackup', 'deleteAccount'])(
  '%s rejects a call with no token',
  async name => {
    await expect(openDemoCloud().call(name, REQUEST)).rejects.toMatchObject({code: 'functions/unauthenticated'})
  }
)

describe.each(['backupSnapshot', 'restoreSnapshot'])('%s', name => {
  test.each([
    ['no entitlement', null],
    ['a lapsed entitlement', {premium: false}],
    ['an expired entitlement', {expiresAt: '2020-01-01T00:00:00.000Z'}]
  ])('rejects a user with %s', async (_, entitlement) => {
    const {cloud, userId} = await createUser()

    if (entitlement) await setEntitlement(cloud, entitlement)
    await expect(cloud.call(name, {...REQUEST, premium: true})).rejects.toMatchObject({
      code: 'functions/permission-denied'
    })
    await expectNoBackup(userId)
  })
})

test.each([
  ['is not text', 42, 'unknownFormat'],
  ['is truncated', SNAPSHOT_TEXT.slice(0, -50), 'truncated'],
  ['has one invalid record', SNAPSHOT_TEXT.replace('"bpm":58', '"bpm":"58"'), 'invalid'],
  ['has a newer format', JSON.stringify({...SNAPSHOT, formatVersion: 2}), 'newerFormat'],
  ['has too many records', JSON.stringify({...SNAPSHOT, records: Array(101).fill(SNAPSHOT.records[0])}), 'tooLarge'],
  ['has too many characters', SNAPSHOT_TEXT.padEnd(8_000_001), 'tooLarge']
])('backupSnapshot stores nothing of a page that %s', async (_, snapshot, code) => {
  const {cloud, userId} = await createSubscriber()

  await expect(cloud.call('backupSnapshot', {snapshot})).rejects.toMatchObject({
    code: 'functions/invalid-argument',
    details: {code}
  })
  await expectNoBackup(userId)
})

describe('with a stored backup', () => {
  let owner

  beforeEach(async () => {
    owner = await createSubscriber()
    await owner.cloud.call('backupSnapshot', REQUEST)
  })

  test('restoreSnapshot returns every record', async () => {
    const {snapshot} = await owner.cloud.call('restoreSnapshot')

    expect(new Set(JSON.parse(snapshot).records)).toEqual(new Set(SNAPSHOT.records))
  })

  test('restoreSnapshot ignores a user id in its input', async () => {
    const stranger = await createSubscriber()
    const {snapshot} = await stranger.cloud.call('restoreSnapshot', {userId: owner.userId})

    expect(JSON.parse(snapshot).records).toEqual([])
  })

  test('restoreSnapshot rejects a malformed cursor', async () => {
    await expect(owner.cloud.call('restoreSnapshot', {after: 'a/b'})).rejects.toMatchObject({
      code: 'functions/invalid-argument'
    })
  })

  test('deleteBackup needs no premium', async () => {
    await setEntitlement(owner.cloud, {premium: false})
    await owner.cloud.call('deleteBackup')
    await expectNoBackup(owner.userId)
  })

  test('deleteAccount deletes the login and all its data', async () => {
    await owner.cloud.call('deleteAccount')
    expect(await readServerData(owner.userId)).toEqual({hasEntitlement: false, hasBackup: false, recordCount: 0})
    await expect(owner.cloud.signIn(owner.credentials.email, owner.credentials.password)).rejects.toMatchObject({
      code: 'auth/user-not-found'
    })
  })
})
