import initSqlJs from 'sql.js'

/** An in-memory SQLite database with the part of expo-sqlite's API that the app uses. */
export const openMemoryConnection = async () => {
  const {Database} = await initSqlJs()
  const database = new Database()

  return {
    execAsync: async statements => {
      database.exec(statements)
    },
    runAsync: async (statement, values) => {
      database.run(statement, values)
    },
    getAllAsync: async (statement, values) => {
      const prepared = database.prepare(statement, values)
      const rows = []

      while (prepared.step()) rows.push(prepared.getAsObject())
      prepared.free()

      return rows
    },
    closeAsync: async () => database.close()
  }
}
