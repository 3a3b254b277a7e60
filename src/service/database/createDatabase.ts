import {createQueue} from '@utility/createQueue'
import {ignoreErrors} from '@utility/ignoreErrors'

import {Database, Sql, SqlConnection} from './Database'
import {MIGRATIONS} from './migrations'

const toSql = (connection: SqlConnection): Sql => ({
  run: async (statement, ...values) => {
    await connection.runAsync(statement, values)
  },
  all: (statement, ...values) => connection.getAllAsync(statement, values)
})

const runInTransaction = async <Result>(connection: SqlConnection, task: () => Promise<Result>): Promise<Result> => {
  try {
    await connection.execAsync('BEGIN')

    const result = await task()

    await connection.execAsync('COMMIT')

    return result
  } catch (error) {
    // ROLLBACK fails after SQLITE_FULL, because SQLite has already rolled back.
    await ignoreErrors(() => connection.execAsync('ROLLBACK'))
    throw error
  }
}

const runMigrations = async (connection: SqlConnection, migrations: string[]): Promise<void> => {
  const [{user_version: version}] = await connection.getAllAsync<{user_version: number}>('PRAGMA user_version', [])

  if (version > migrations.length)
    throw new Error(`Database version ${version} is newer than the supported version ${migrations.length}`)

  await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON')

  for (let next = version; next < migrations.length; next++) {
    await runInTransaction(connection, () =>
      connection.execAsync(`${migrations[next]}; PRAGMA user_version = ${next + 1}`)
    )
  }
}

/** Serialises all calls on one connection. It is opened and migrated lazily, and again after a failure. */
export const createDatabase = (open: () => Promise<SqlConnection>, migrations: string[] = MIGRATIONS): Database => {
  const enqueue = createQueue()
  let connection: SqlConnection | undefined
  let isMigrated = false

  const runWithConnection = <Result>(task: (connection: SqlConnection) => Promise<Result>): Promise<Result> =>
    enqueue(async () => {
      connection ??= await open()
      if (!isMigrated) await runMigrations(connection, migrations)
      isMigrated = true

      return task(connection)
    })

  return {
    run: (...query) => runWithConnection(opened => toSql(opened).run(...query)),
    all: (...query) => runWithConnection(opened => toSql(opened).all(...query)),
    transaction: task => runWithConnection(opened => runInTransaction(opened, () => task(toSql(opened))))
  }
}
