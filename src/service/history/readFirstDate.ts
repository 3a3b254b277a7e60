import {Sql} from '../database/Database'

export const readFirstDate = async (sql: Sql): Promise<string | null> =>
  (await sql.all<{date: string | null}>('SELECT min(date) AS date FROM nights'))[0].date
