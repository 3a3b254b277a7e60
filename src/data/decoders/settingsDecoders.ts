import * as t from 'io-ts'

import {
  instantDecoder,
  createNullableDecoder,
  createRangeDecoder,
  createEnumDecoder,
  soundIdDecoder,
  timeOfDayDecoder
} from './primitives'
import {SMART_WINDOWS} from '../models/Night'
import {FADE_OUTS, GOAL_LIMITS_MIN, Preferences, Settings, TEXT_SCALES} from '../models/Settings'

type Decoders<Model> = {[Field in keyof Model]: t.Type<Model[Field]>}

export const PREFERENCE_DECODERS: Decoders<Preferences> = {
  alarmTime: timeOfDayDecoder,
  smartWindowMin: createEnumDecoder(SMART_WINDOWS),
  alarmSoundId: soundIdDecoder,
  soundscapeId: createNullableDecoder(soundIdDecoder),
  fadeOutMin: createEnumDecoder(FADE_OUTS),
  volume: createRangeDecoder(0, 1),
  textScale: createEnumDecoder(TEXT_SCALES),
  goalMin: createRangeDecoder(GOAL_LIMITS_MIN.min, GOAL_LIMITS_MIN.max),
  snoreDetection: t.boolean
}

const SETTINGS_DECODERS: Decoders<Settings> = {
  ...PREFERENCE_DECODERS,
  song: createNullableDecoder(t.type({id: t.string, name: t.string})),
  usesSongAsAlarm: t.boolean,
  healthSync: t.boolean,
  backupUserId: createNullableDecoder(t.string),
  lastBackupAt: createNullableDecoder(instantDecoder),
  hasOnboarded: t.boolean,
  hasSeenAlarmTips: t.boolean,
  hasLocalAlarmTime: t.boolean,
  updatedAt: t.record(t.string, instantDecoder)
}

/** Validates each field separately, so that one invalid value does not discard the others. */
export const decodeSettings = (stored: unknown): Partial<Settings> => {
  const fields = t.UnknownRecord.is(stored) ? stored : {}

  return Object.fromEntries(
    Object.entries(SETTINGS_DECODERS).flatMap(([name, {is}]) => (is(fields[name]) ? [[name, fields[name]]] : []))
  )
}
