import {range} from 'd3-array'
import {randomInt, randomLcg} from 'd3-random'
import {v4 as uuid} from 'uuid'

import {getNextAlarmTime} from '@analysis/alarm/alarmTime'
import {DAY_MS, MINUTE_MS} from '@constants/time'
import {MOODS, TAGS} from '@data/models/Diary'
import {NightRecord} from '@data/models/Night'
import {PulseReading} from '@data/models/Pulse'
import {getLocalDate, toIso} from '@utility/wallClock'

import {createSampleNight} from './createSampleNight'

export const ROUTINES = ['regular', 'sparse', 'shifts', 'long'] as const

export interface SampleOptions {
  days: number
  routine?: (typeof ROUTINES)[number]
}

interface SampleHistory {
  nights: NightRecord[]
  readings: PulseReading[]
}

// Number of nights that are simulated. Longer histories reuse them, which keeps loading fast.
const DISTINCT_NIGHTS = 47
const NOTES = ['Window open, woke once around three.', 'Late dinner.', '', 'Vivid dreams.', '', '', '']

/** Generates deterministic nights and morning pulse readings for the `days` days before `now`. */
export const createSampleHistory = (
  {days, routine = 'regular'}: SampleOptions,
  now: number,
  timeZone: string
): SampleHistory => {
  const createRandomInt = randomInt.source(randomLcg(7))
  const simulated = new Map<string, NightRecord>()
  const history: SampleHistory = {nights: [], readings: []}

  for (const daysAgo of range(0, days, routine === 'sparse' ? 8 : 1)) {
    const alarmTime = routine === 'shifts' && daysAgo % 8 < 5 ? '15:30' : '07:00'
    const endAt =
      getNextAlarmTime(alarmTime, now - (daysAgo + 1) * DAY_MS, timeZone) - createRandomInt(30)() * MINUTE_MS

    const tags = TAGS.filter(() => createRandomInt(4)() === 0)
    const isRestless = tags.includes('alcohol') ? createRandomInt(5)() > 0 : createRandomInt(9)() === 0
    const seed = daysAgo % DISTINCT_NIGHTS
    const sleeper = isRestless ? 'restless' : 'calm'
    const minutes = routine === 'long' && daysAgo === 0 ? 14 * 60 : 530 - ((seed * 37 + 30) % 130)
    const key = `${seed} ${sleeper} ${minutes}`
    const night = simulated.get(key) ?? createSampleNight({seed, sleeper, minutes, endAt, timeZone})
    const id = uuid()
    const heartRateId = uuid()
    const updatedAt = toIso(endAt + 2 * MINUTE_MS)

    simulated.set(key, night)
    history.readings.push({
      id: heartRateId,
      takenAt: updatedAt,
      timeZone,
      bpm: createRandomInt(54, 61)() + (isRestless ? 5 : 0),
      durationSec: 20,
      nightId: id,
      updatedAt
    })
    history.nights.push({
      ...night,
      ...{id, heartRateId, updatedAt, alarmTime, tags},
      startAt: toIso(endAt - minutes * MINUTE_MS),
      endAt: toIso(endAt),
      wokeAt: toIso(endAt),
      date: getLocalDate(endAt, timeZone),
      smartWindowMin: 30,
      mood: MOODS[createRandomInt(3)() + (isRestless ? 0 : 2)],
      note: NOTES[daysAgo % NOTES.length]
    })
  }

  return history
}
