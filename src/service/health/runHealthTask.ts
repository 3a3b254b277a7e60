import {TABLES} from '../database/saveDeletion'
import {Services} from '../Services'
import {HealthTask} from './listHealthTasks'

export const runHealthTask = async ({database, health}: Services, {action, kind, id}: HealthTask): Promise<void> => {
  if (action === 'remove') {
    await health.remove(kind, id)

    return database.run('DELETE FROM health_marks WHERE id = ?', id)
  }

  const [row] = await database.all<{body: string}>(`SELECT body FROM ${TABLES[kind]} WHERE id = ?`, id)

  if (!row) return

  // Insert the mark first, so that a partly written record is also removed after deletion.
  await database.run('REPLACE INTO health_marks VALUES (?, ?, 0)', id, kind)
  await (kind === 'night' ? health.writeNight : health.writeReading)(JSON.parse(row.body))
  await database.run('UPDATE health_marks SET is_written = 1 WHERE id = ?', id)
}
