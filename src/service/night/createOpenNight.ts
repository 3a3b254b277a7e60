import {v4 as uuid} from 'uuid'

import {getNextAlarmTime} from '@analysis/alarm/alarmTime'
import {NightConfig, OpenNight} from '@data/models/OpenNight'

export const createOpenNight = (plan: NightConfig, now: number, timeZone: string): OpenNight => ({
  ...plan,
  id: uuid(),
  state: 'recording',
  startAt: now,
  timeZone,
  alarm: plan.alarm && {...plan.alarm, dueAt: getNextAlarmTime(plan.alarm.time, now, timeZone)},
  phase: {name: 'tracking'},
  wokeAt: null
})
