import {v4 as uuid} from 'uuid'

import {Feedback} from '@data/models/Feedback'
import {toIso} from '@utility/wallClock'

import {Sql} from '../database/Database'
import {Services} from '../Services'

export const queueFeedback = (sql: Sql, text: string): Promise<void> =>
  sql.run('INSERT INTO feedback (id, text) VALUES (?, ?)', uuid(), text.trim())

/** `sendFeedback` is idempotent per id, so a retry after a lost response is safe. */
export const sendQueuedFeedback = async ({clock, cloud, database}: Services): Promise<void> => {
  if (!cloud) return

  for (const feedback of await database.all<Feedback>('SELECT id, text FROM feedback WHERE sent_at IS NULL')) {
    await cloud.call('sendFeedback', feedback)
    await database.run('UPDATE feedback SET sent_at = ? WHERE id = ?', toIso(clock.now()), feedback.id)
  }
}
