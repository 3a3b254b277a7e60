import {DaySleep} from '@analysis/trends/summariseDays'
import {ValueAxis} from '@components/charts/Plot'
import {createDurationAxis, MOOD_AXIS, PERCENT_AXIS, createPulseAxis} from '@components/charts/valueAxes'
import {DETAIL_TEXT} from '@constants/wording/detail'
import {TREND_TEXT} from '@constants/wording/trends'
import {Tone} from '@styles/colors'
import {formatDuration} from '@utility/formatDuration'

/** Selects and formats one value per day. */
export interface Measure {
  select: (sleep: DaySleep) => number | null
  format: (value: number) => string
  formatChange: (size: number) => string
  decimals?: number
  /** The direction of change that is shown as an improvement, if any. */
  better?: 'more' | 'less'
}

export interface Metric extends Measure {
  title: string
  tone: Tone
  createAxis: (values: (number | null)[]) => ValueAxis
  isLine?: boolean
}

const AS_DURATION = {format: formatDuration, formatChange: formatDuration, createAxis: createDurationAxis}

export const METRICS: Record<'asleep' | 'snoring' | 'quality' | 'pulse' | 'mood', Metric> = {
  asleep: {title: TREND_TEXT.asleep, tone: 'action', select: sleep => sleep.asleepMin, better: 'more', ...AS_DURATION},
  snoring: {title: TREND_TEXT.snoring, tone: 'light', select: sleep => sleep.snoreMin, better: 'less', ...AS_DURATION},
  quality: {
    title: TREND_TEXT.quality,
    tone: 'rem',
    select: sleep => sleep.qualityPct,
    better: 'more',
    format: percent => `${percent}%`,
    formatChange: TREND_TEXT.points,
    createAxis: () => PERCENT_AXIS
  },
  pulse: {
    title: TREND_TEXT.pulse,
    tone: 'pulse',
    select: sleep => sleep.pulseBpm,
    format: DETAIL_TEXT.bpm,
    formatChange: DETAIL_TEXT.bpm,
    createAxis: createPulseAxis,
    isLine: true
  },
  mood: {
    title: TREND_TEXT.mood,
    tone: 'dawn',
    select: sleep => sleep.mood,
    better: 'more',
    format: TREND_TEXT.moodOutOf,
    formatChange: String,
    decimals: 1,
    createAxis: () => MOOD_AXIS
  }
}
