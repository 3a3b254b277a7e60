import {getAsleepMinutes} from '@analysis/night/getAsleepMinutes'
import {selectIfStaged} from '@analysis/night/selectIfStaged'
import {OUTCOME_TEXT} from '@constants/wording/detail'
import {DIARY_TEXT} from '@constants/wording/diary'
import {NightWithPulse} from '@data/models/Night'
import {toIso, toWallClock} from '@utility/wallClock'

const formatLocalTime = (instant: string, timeZone: string): string =>
  toIso(toWallClock(Date.parse(instant), timeZone))
    .slice(0, 16)
    .replace('T', ' ')

/** Selectors for the exported fields, by column name. Unmeasured values are null. */
export const DIARY_COLUMNS: Record<string, (night: NightWithPulse) => string | number | null> = {
  Date: night => night.date,
  'Went to bed': night => formatLocalTime(night.startAt, night.timeZone),
  'Woke up': night => formatLocalTime(night.endAt, night.timeZone),
  'Time zone': night => night.timeZone,
  'In bed (min)': night => night.totalMin,
  'Asleep (min)': selectIfStaged(getAsleepMinutes),
  'Fell asleep in (min)': night => night.sleepOnsetMin,
  'Light (min)': selectIfStaged(night => night.lightMin),
  'Deep (min)': selectIfStaged(night => night.deepMin),
  'REM (min)': selectIfStaged(night => night.remMin),
  'Awake (min)': selectIfStaged(night => night.awakeMin),
  'Not tracked (min)': night => night.untrackedMin,
  'Quality (%)': night => night.qualityPct,
  'Snoring (min)': night => night.snoreMin,
  'Morning pulse (bpm)': night => night.pulseBpm,
  'Mood (1-5)': night => night.mood,
  Tags: night => night.tags.map(tag => DIARY_TEXT.tags[tag]).join(', '),
  Note: night => night.note,
  Remark: ({outcome}) => (outcome === 'scored' ? null : OUTCOME_TEXT[outcome].brief)
}
