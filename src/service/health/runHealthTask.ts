import {Night} from '@data/models/Night'
import {PulseReading} from '@data/models/Pulse'

import {queryRecords} from '../database/queryRecords'
import {TABLES} from '../database/saveDeletion'
import {Services} from '../Services'
import {HealthTask} from './healthMarks'

const removeRecord = async ({database, health}: Services, {kind, id}: HealthTask): Promise<void> => {
  await health.remove(kind, id)
  await database.run("DELETE FROM health_marks WHERE id = ? AND state = 'removing'", id)
}

const writeRecord = async ({database, health}: Services, {kind, id}: HealthTask): Promise<void> => {
  // Set before the write, so that a partly written record is also removed after deletion.
  await database.run("UPDATE health_marks SET state = 'writing' WHERE id = ? AND state = 'queued'", id)

  const [record] = await queryRecords<Night | PulseReading>(
    database,
    `SELECT body FROM ${TABLES[kind]} WHERE id = ?`,
    id
  )

  if (!record) return

  await ('bpm' in record ? health.writeReading(record) : health.writeNight(record))
  await database.run("UPDATE health_marks SET state = 'written' WHERE id = ? AND state = 'writing'", id)
}

export const runHealthTask = (services: Services, task: HealthTask): Promise<void> =>
  task.state === 'removing' ? removeRecord(services, task) : writeRecord(services, task)
