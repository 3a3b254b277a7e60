import {Sql} from '../database/Database'

export const countNights = async (sql: Sql): Promise<number> =>
  (await sql.all<{count: number}>('SELECT count(*) AS count FROM nights'))[0].count
