import {v4 as uuid} from 'uuid'

import {getNextAlarmTime} from '@analysis/alarm/alarmTime'
import {NightConfig, OpenNight} from '@data/models/OpenNight'

export const createOpenNight = (config: NightConfig, now: number, timeZone: string): OpenNight => ({
  ...config,
  id: uuid(),
  state: 'recording',
  startAt: now,
  timeZone,
  alarm: config.alarm && {...config.alarm, dueAt: getNextAlarmTime(config.alarm.time, now, timeZone)},
  phase: {name: 'tracking'},
  wokeAt: null
})
