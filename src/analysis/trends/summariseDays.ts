import {greatest, group, sum} from 'd3-array'

import {Mood} from '@data/models/Diary'
import {NightWithPulse} from '@data/models/Night'
import {Stage} from '@data/models/Stage'

import {getAsleepMinutes} from '../night/getAsleepMinutes'

/** Aggregates the scored nights that ended on one date. Minutes are summed; other fields come from `longest`. */
export interface DaySleep {
  longest: NightWithPulse
  qualityPct: number
  asleepMin: number
  stageMin: Record<Stage, number>
  snoreMin: number | null
  pulseBpm: number | null
  mood: Mood | null
}

export interface Day {
  date: string
  /** Null for a date with no scored night, which is a gap and not a zero. */
  sleep: DaySleep | null
  /** The night to open for this date. It may be unscored. */
  nightId: string | null
}

const compareByDuration = (first: NightWithPulse, second: NightWithPulse): number =>
  getAsleepMinutes(first) - getAsleepMinutes(second) || first.totalMin - second.totalMin

const summariseSleep = (nights: NightWithPulse[]): DaySleep | null => {
  const scored = nights.filter(({qualityPct}) => qualityPct !== null)
  const longest = greatest(scored, compareByDuration)

  if (!longest) return null

  const sumStageMinutes = (stage: Stage): number => sum(scored, night => night[`${stage}Min`])

  return {
    longest,
    qualityPct: longest.qualityPct ?? 0,
    asleepMin: sum(scored, getAsleepMinutes),
    stageMin: {
      awake: sumStageMinutes('awake'),
      rem: sumStageMinutes('rem'),
      light: sumStageMinutes('light'),
      deep: sumStageMinutes('deep')
    },
    snoreMin: scored.some(({snoreMin}) => snoreMin !== null) ? sum(scored, ({snoreMin}) => snoreMin) : null,
    pulseBpm: longest.pulseBpm,
    mood: longest.mood
  }
}

export const summariseDays = (dates: string[], nights: NightWithPulse[]): Day[] => {
  const nightsByDate = group(nights, ({date}) => date)

  return dates.map(date => {
    const dateNights = nightsByDate.get(date) ?? []
    const sleep = summariseSleep(dateNights)

    return {date, sleep, nightId: (sleep?.longest ?? greatest(dateNights, compareByDuration))?.id ?? null}
  })
}

export const getDaySleeps = (days: Day[]): DaySleep[] => days.flatMap(({sleep}) => sleep ?? [])
