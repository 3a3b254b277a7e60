import * as t from 'io-ts'

import {EPOCHS_PER_MINUTE, MAX_NIGHT_EPOCHS} from '@constants/time'

import {
  dateDecoder,
  createDecoder,
  idDecoder,
  instantDecoder,
  createArrayDecoder,
  createNullableDecoder,
  createRangeDecoder,
  createEnumDecoder,
  soundIdDecoder,
  timeOfDayDecoder,
  timeZoneDecoder
} from './primitives'
import {PREFERENCE_DECODERS} from './settingsDecoders'
import {MOODS, NOTE_MAX_LENGTH, TAGS} from '../models/Diary'
import {EpochSeries} from '../models/Epoch'
import {NIGHT_OUTCOMES, SMART_WINDOWS} from '../models/Night'
import {MAX_BPM, MIN_BPM} from '../models/Pulse'
import {STAGES} from '../models/Stage'

const minutesDecoder = createRangeDecoder(0, MAX_NIGHT_EPOCHS / EPOCHS_PER_MINUTE)
const seriesDecoder: t.Type<EpochSeries> = createArrayDecoder(
  createNullableDecoder(createRangeDecoder(0, Number.MAX_VALUE)),
  MAX_NIGHT_EPOCHS
)

const versionFields = {id: idDecoder, updatedAt: instantDecoder}

const nightDecoder = t.strict({
  kind: t.literal('night'),
  ...versionFields,
  state: t.literal('completed'),
  startAt: instantDecoder,
  endAt: instantDecoder,
  timeZone: timeZoneDecoder,
  date: dateDecoder,
  alarmTime: createNullableDecoder(timeOfDayDecoder),
  smartWindowMin: createEnumDecoder(SMART_WINDOWS),
  wokeAt: createNullableDecoder(instantDecoder),
  wasInterrupted: t.boolean,
  outcome: createEnumDecoder(NIGHT_OUTCOMES),
  totalMin: minutesDecoder,
  awakeMin: minutesDecoder,
  lightMin: minutesDecoder,
  deepMin: minutesDecoder,
  remMin: minutesDecoder,
  untrackedMin: minutesDecoder,
  sleepOnsetMin: createNullableDecoder(minutesDecoder),
  qualityPct: createNullableDecoder(createRangeDecoder(0, 100)),
  stageRuns: createArrayDecoder(
    t.tuple([createNullableDecoder(createEnumDecoder(STAGES)), createRangeDecoder(1, MAX_NIGHT_EPOCHS)]),
    MAX_NIGHT_EPOCHS
  ),
  snoreMin: createNullableDecoder(minutesDecoder),
  mood: createNullableDecoder(createEnumDecoder(MOODS)),
  tags: createArrayDecoder(createEnumDecoder(TAGS), TAGS.length),
  note: createDecoder<string>('note', input => typeof input === 'string' && input.length <= NOTE_MAX_LENGTH),
  heartRateId: createNullableDecoder(idDecoder),
  soundscapeId: createNullableDecoder(soundIdDecoder),
  epochs: t.strict({activity: seriesDecoder, soundDb: seriesDecoder, snores: seriesDecoder})
})

const readingDecoder = t.strict({
  kind: t.literal('reading'),
  ...versionFields,
  takenAt: instantDecoder,
  timeZone: timeZoneDecoder,
  bpm: createRangeDecoder(MIN_BPM, MAX_BPM),
  durationSec: createRangeDecoder(1, 600),
  nightId: createNullableDecoder(idDecoder)
})

const deletionDecoder = t.strict({
  kind: createEnumDecoder(['night', 'reading']),
  ...versionFields,
  isDeleted: t.literal(true)
})

const PREFERENCE_RECORD_DECODERS = new Map<unknown, t.Mixed>(
  Object.entries(PREFERENCE_DECODERS).map(([name, value]) => [
    name,
    t.strict({kind: t.literal('preference'), id: t.literal(name), updatedAt: instantDecoder, value})
  ])
)

/** Selects the decoder by discriminator. Unlike a union decoder, its error names the invalid field. */
export const getRecordDecoder = (record: Record<string, unknown>): t.Mixed => {
  if ('isDeleted' in record) return deletionDecoder

  return PREFERENCE_RECORD_DECODERS.get(record.id) ?? (record.kind === 'reading' ? readingDecoder : nightDecoder)
}
