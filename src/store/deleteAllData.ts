import {DEFAULT_SETTINGS} from '@data/models/Settings'
import {eraseRecords} from '@service/database/eraseRecords'
import {listHealthTasks} from '@service/health/healthMarks'
import {ignoreErrors} from '@utility/ignoreErrors'

import {AppDependencies} from './createStores'

type DeletionOutcome = 'deleted' | 'healthPending' | 'offline'

/** Deletes the cloud backup first, so that nothing local is deleted if that request fails. */
export const deleteAllData = async (
  {services, stores}: AppDependencies,
  includesCloud: boolean
): Promise<DeletionOutcome> => {
  const {cloud, database, files, mediaStore, notifier} = services
  const {song} = stores.settings.getState().settings

  if (includesCloud && (await ignoreErrors(() => cloud?.call('deleteBackup').then(() => true))) !== true)
    return 'offline'

  await eraseRecords(database)
  stores.sound.getState().actions.stopSoundscape()
  stores.feedback.getState().actions.setDraft('')

  await Promise.all([
    stores.health.getState().actions.syncHealth(),
    ignoreErrors(() => song && mediaStore?.remove(song.id)),
    ignoreErrors(() => notifier.setAlarms([])),
    ignoreErrors(files.clearCache)
  ])

  stores.history.getState().actions.invalidateQueries()
  stores.settings.getState().actions.setFields(DEFAULT_SETTINGS)

  return (await listHealthTasks(database, false)).length > 0 ? 'healthPending' : 'deleted'
}
