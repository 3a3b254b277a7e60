import {SNAPSHOT_HEADER} from '../models/Snapshot'

export const SNAPSHOT_PREFIX = `${JSON.stringify(SNAPSHOT_HEADER).slice(0, -1)},"records":[\n`
export const RECORD_SEPARATOR = ',\n'
export const SNAPSHOT_SUFFIX = '\n]}\n'

/** Joins already serialised `records`, which avoids parsing and re-serialising their epochs. */
export const serialiseSnapshot = (records: string[]): string =>
  SNAPSHOT_PREFIX + records.join(RECORD_SEPARATOR) + SNAPSHOT_SUFFIX
