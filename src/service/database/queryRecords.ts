import {Sql} from './Database'

/** Runs a query whose `body` column holds JSON, and returns the records. */
export const queryRecords = async <Body>(sql: Sql, ...query: Parameters<Sql['all']>): Promise<Body[]> =>
  (await sql.all<{body: string}>(...query)).map(({body}) => JSON.parse(body) as Body)
