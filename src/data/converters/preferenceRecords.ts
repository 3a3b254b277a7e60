import {selectNewerRecords, indexRanksByKey} from './mergeRecords'
import {Preferences, Settings} from '../models/Settings'
import {PreferenceRecord} from '../models/Snapshot'

/** Returns a record for each preference that the user has set. Defaults have none. */
export const toPreferenceRecords = (settings: Settings): PreferenceRecord[] =>
  (Object.entries(settings.updatedAt) as [keyof Preferences, string][]).map(([id, updatedAt]) => ({
    kind: 'preference',
    id,
    updatedAt,
    value: settings[id]
  }))

/** Applies the newer of the `incoming` preferences, except an `alarmTime` when `hasLocalAlarmTime` is set. */
export const mergePreferences = (settings: Settings, incoming: PreferenceRecord[]): Settings =>
  selectNewerRecords(incoming, indexRanksByKey(toPreferenceRecords(settings)))
    .filter(({id}) => id !== 'alarmTime' || !settings.hasLocalAlarmTime)
    .reduce(
      (merged, {id, value, updatedAt}) => ({...merged, [id]: value, updatedAt: {...merged.updatedAt, [id]: updatedAt}}),
      settings
    )
