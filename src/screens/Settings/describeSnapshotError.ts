import {DATA_TEXT} from '@constants/wording/data'
import {SnapshotError} from '@data/decoders/parseSnapshot'

/** Returns the user-facing message for a `SnapshotError`, or null for any other error. */
export const describeSnapshotError = (error: unknown): string | null =>
  error instanceof SnapshotError ? DATA_TEXT.faults[error.code](error.location) : null
