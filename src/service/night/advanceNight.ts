import {rescheduleAlarm, getNextAlarmTime} from '@analysis/alarm/alarmTime'
import {MINUTE_MS, SNOOZE_MIN} from '@constants/time'
import {OpenNight, RingCause} from '@data/models/OpenNight'

export type NightEvent =
  | {type: 'tick'}
  /** The last epoch met the smart wake condition. */
  | {type: 'lightSleepDetected'}
  | {type: 'snoozed'}
  | {type: 'relaunched'}
  | {type: 'timeZoneChecked'; timeZone: string}
  | {type: 'clockSetBack'; byMs: number}

export const isInSmartWindow = ({alarm, phase}: OpenNight, now: number): boolean =>
  alarm !== null && phase.name === 'tracking' && now >= alarm.dueAt - alarm.windowMin * MINUTE_MS && now < alarm.dueAt

/** Returns when the alarm next rings or started ringing, or null for a night with no alarm. */
export const getRingTime = ({alarm, phase}: OpenNight): number | null => {
  if (phase.name === 'tracking') return alarm?.dueAt ?? null

  return phase.name === 'snoozed' ? phase.until : phase.since
}

const startRinging = (night: OpenNight, cause: RingCause, dueAt: number, now: number): OpenNight => ({
  ...night,
  phase: {name: 'ringing', cause, dueAt, since: now},
  wokeAt: night.wokeAt ?? now
})

// Shifts past instants by `byMs`, so that epochs and a snooze keep their durations. The alarm keeps its local time.
const shiftNightBack = (night: OpenNight, byMs: number, now: number): OpenNight => {
  const {alarm, phase, startAt, timeZone, wokeAt} = night
  const shifted = {...night, startAt: startAt - byMs, wokeAt: wokeAt === null ? null : wokeAt - byMs}

  switch (phase.name) {
    case 'tracking':
      return {
        ...shifted,
        alarm: alarm && {...alarm, dueAt: Math.min(alarm.dueAt, getNextAlarmTime(alarm.time, now, timeZone))}
      }
    case 'snoozed':
      return {...shifted, phase: {...phase, until: phase.until - byMs}}
    case 'ringing':
      return {...shifted, phase: {...phase, dueAt: phase.dueAt - byMs, since: phase.since - byMs}}
  }
}

/**
 * The night's state machine: tracking → ringing ⇄ snoozed. It has no final state, because only the user ends a night.
 * Returns the same object if `event` changes nothing.
 */
export const advanceNight = (night: OpenNight, event: NightEvent, now: number): OpenNight => {
  const {alarm, phase} = night

  switch (event.type) {
    case 'tick':
      if (phase.name === 'tracking' && alarm && now >= alarm.dueAt) return startRinging(night, 'due', alarm.dueAt, now)

      return phase.name === 'snoozed' && now >= phase.until ? startRinging(night, 'snooze', phase.until, now) : night

    case 'lightSleepDetected':
      return alarm && isInSmartWindow(night, now) ? startRinging(night, 'smartWake', alarm.dueAt, now) : night

    case 'snoozed':
      return phase.name === 'ringing'
        ? {...night, phase: {name: 'snoozed', until: now + SNOOZE_MIN * MINUTE_MS}}
        : night

    case 'relaunched':
      return phase.name === 'ringing' ? startRinging(night, phase.cause, phase.dueAt, now) : night

    case 'timeZoneChecked': {
      const {timeZone} = event

      if (timeZone === night.timeZone) return night
      if (!alarm || phase.name !== 'tracking' || now >= alarm.dueAt) return {...night, timeZone}

      return {...night, timeZone, alarm: {...alarm, dueAt: rescheduleAlarm(alarm, night.timeZone, timeZone, now)}}
    }

    case 'clockSetBack':
      return shiftNightBack(night, event.byMs, now)
  }
}
