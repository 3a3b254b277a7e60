type SqlValue = string | number | null

/** The part of expo-sqlite's connection that the app uses. */
export interface SqlConnection {
  execAsync: (statements: string) => Promise<void>
  runAsync: (statement: string, values: SqlValue[]) => Promise<unknown>
  getAllAsync: <Row>(statement: string, values: SqlValue[]) => Promise<Row[]>
}

export interface Sql {
  run: (statement: string, ...values: SqlValue[]) => Promise<void>
  all: <Row>(statement: string, ...values: SqlValue[]) => Promise<Row[]>
}

export interface Database extends Sql {
  /** Runs `task` atomically. It must use only its `sql` argument: other calls block until the transaction ends. */
  transaction: <Result>(task: (sql: Sql) => Promise<Result>) => Promise<Result>
}
