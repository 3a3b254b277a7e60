import {getAsleepMinutes} from '@analysis/night/getAsleepMinutes'
import {selectIfStaged} from '@analysis/night/selectIfStaged'
import {DETAIL_TEXT, STAGE_TEXT} from '@constants/wording/detail'
import {DIARY_TEXT} from '@constants/wording/diary'
import {COMPARE_TEXT} from '@constants/wording/history'
import {TREND_TEXT} from '@constants/wording/trends'
import {NightWithPulse} from '@data/models/Night'
import {TimeFormat} from '@store/device/useTimeFormat'
import {formatDuration} from '@utility/formatDuration'
import {getCircularDifference} from '@utility/timeOfDay'
import {getMinuteOfDay} from '@utility/wallClock'

export interface Figure {
  label: string
  select: (night: NightWithPulse) => number | null
  format: (value: number) => string
  formatDifference: (size: number) => string
  /** Overrides subtraction, for circular values such as times of day. */
  getDifference?: (from: number, to: number) => number
  /** The direction that is highlighted as better, if any. */
  better?: 'more' | 'less'
}

const LABELS = COMPARE_TEXT.figures
const AS_DURATION = {format: formatDuration, formatDifference: formatDuration}

export const listFigures = (timeFormat: TimeFormat): Figure[] => {
  const createTimeFigure = (label: string, field: 'startAt' | 'endAt'): Figure => ({
    label,
    select: night => getMinuteOfDay(Date.parse(night[field]), night.timeZone),
    format: timeFormat.formatMinute,
    formatDifference: formatDuration,
    getDifference: getCircularDifference
  })

  return [
    {
      label: LABELS.quality,
      select: night => night.qualityPct,
      format: percent => `${percent}%`,
      formatDifference: TREND_TEXT.points,
      better: 'more'
    },
    {label: LABELS.asleep, select: selectIfStaged(getAsleepMinutes), better: 'more', ...AS_DURATION},
    {label: LABELS.inBed, select: night => night.totalMin, ...AS_DURATION},
    {label: LABELS.onset, select: night => night.sleepOnsetMin, better: 'less', ...AS_DURATION},
    {label: STAGE_TEXT.deep, select: selectIfStaged(night => night.deepMin), better: 'more', ...AS_DURATION},
    {label: STAGE_TEXT.rem, select: selectIfStaged(night => night.remMin), better: 'more', ...AS_DURATION},
    {label: STAGE_TEXT.light, select: selectIfStaged(night => night.lightMin), ...AS_DURATION},
    {label: STAGE_TEXT.awake, select: selectIfStaged(night => night.awakeMin), better: 'less', ...AS_DURATION},
    createTimeFigure(LABELS.bedtime, 'startAt'),
    createTimeFigure(LABELS.wake, 'endAt'),
    {label: DETAIL_TEXT.snoring, select: night => night.snoreMin, better: 'less', ...AS_DURATION},
    {
      label: DETAIL_TEXT.pulse,
      select: night => night.pulseBpm,
      format: DETAIL_TEXT.bpm,
      formatDifference: DETAIL_TEXT.bpm
    },
    {
      label: DIARY_TEXT.mood,
      select: night => night.mood,
      format: TREND_TEXT.moodOutOf,
      formatDifference: String,
      better: 'more'
    }
  ]
}
