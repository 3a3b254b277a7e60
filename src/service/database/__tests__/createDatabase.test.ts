import {openMemoryConnection} from '@test/openMemoryConnection'

import {createDatabase} from '../createDatabase'

const VERSION_1 = "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('first')"
const VERSION_2 = 'ALTER TABLE notes ADD COLUMN mood INTEGER DEFAULT 3'

let connection

const openDatabase = (...migrations) => createDatabase(async () => connection, migrations)
const readNotes = database => database.all('SELECT * FROM notes')

beforeEach(async () => {
  connection = await openMemoryConnection()
  await readNotes(openDatabase(VERSION_1))
})

test('runs only the migrations after the stored version', async () => {
  expect(await readNotes(openDatabase(VERSION_1, VERSION_2))).toEqual([{text: 'first', mood: 3}])
})

test('rolls back a migration that fails', async () => {
  await expect(readNotes(openDatabase(VERSION_1, 'DELETE FROM notes; INVALID'))).rejects.toThrow('syntax error')
  expect(await readNotes(openDatabase(VERSION_1))).toEqual([{text: 'first'}])
})

test('refuses a database of a newer version', async () => {
  await expect(readNotes(openDatabase())).rejects.toThrow('Database version 1 is newer')
})

test('a rollback does not undo a concurrent write', async () => {
  const database = openDatabase(VERSION_1)

  await Promise.allSettled([
    database.transaction(async sql => {
      await sql.run('DELETE FROM notes')
      throw new Error('Injected failure')
    }),
    database.run("INSERT INTO notes VALUES ('second')")
  ])
  expect(await readNotes(database)).toEqual([{text: 'first'}, {text: 'second'}])
})

test('opens the connection again after a failure', async () => {
  const open = jest.fn().mockRejectedValueOnce(new Error('Injected failure')).mockResolvedValue(connection)
  const database = createDatabase(open, [VERSION_1])

  await expect(readNotes(database)).rejects.toThrow('Injected failure')
  expect(await readNotes(database)).toHaveLength(1)
})
