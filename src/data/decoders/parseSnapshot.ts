import {isLeft} from 'fp-ts/Either'
import * as t from 'io-ts'

import {getRecordDecoder} from './recordDecoders'
import {SNAPSHOT_HEADER, SnapshotRecord} from '../models/Snapshot'

type SnapshotErrorCode = 'empty' | 'tooLarge' | 'truncated' | 'unknownFormat' | 'newerFormat' | 'invalid'

export class SnapshotError extends Error {
  readonly code: SnapshotErrorCode

  /** The invalid record and field, if known. */
  readonly location: string

  constructor(code: SnapshotErrorCode, location = '') {
    super(`Snapshot rejected with code "${code}" ${location}`.trim())
    this.code = code
    this.location = location
  }
}

const HEADER_PATTERN = new RegExp(`^\\{\\s*"app"\\s*:\\s*"${SNAPSHOT_HEADER.app}"`)

const parseJson = (text: string): unknown => {
  if (text === '') throw new SnapshotError('empty')

  try {
    return JSON.parse(text)
  } catch {
    throw new SnapshotError(HEADER_PATTERN.test(text) ? 'truncated' : 'unknownFormat')
  }
}

const decodeRecord = (input: unknown, index: number): SnapshotRecord => {
  const decoded = getRecordDecoder(t.UnknownRecord.is(input) ? input : {}).decode(input)

  if (!isLeft(decoded)) return decoded.right

  const field = decoded.left[0].context.at(1)?.key

  throw new SnapshotError('invalid', `record ${index + 1}${field ? `, ${field}` : ''}`)
}

/** Parses a snapshot file or one page of a cloud backup. Throws a `SnapshotError` if any record is invalid. */
export const parseSnapshot = (text: string): SnapshotRecord[] => {
  const snapshot = parseJson(text.trim())

  if (!t.UnknownRecord.is(snapshot) || snapshot.app !== SNAPSHOT_HEADER.app) throw new SnapshotError('unknownFormat')
  if (Number(snapshot.formatVersion) > SNAPSHOT_HEADER.formatVersion) throw new SnapshotError('newerFormat')
  if (snapshot.formatVersion !== SNAPSHOT_HEADER.formatVersion) throw new SnapshotError('invalid', 'formatVersion')
  if (!Array.isArray(snapshot.records)) throw new SnapshotError('invalid', 'records')

  return snapshot.records.map(decodeRecord)
}
