import {SNOOZE_MIN} from '../time'

export const NIGHT_TEXT = {
  alarm: 'Alarm',
  snoozedUntil: (time: string): string => `Snoozing until ${time}`,
  noAlarm: 'No alarm',
  tracking: 'Tracking. Keep the app open.',
  notSensing: 'No movement data is arriving. This time counts as not tracked.',
  alarmOnly: 'Alarm only. Keep the app open.',
  stop: 'Stop',
  saveTitle: 'Save night?',
  saveBody: 'Saving or discarding ends the night.',
  saveBodyWithAlarm: 'Saving or discarding ends the night and turns the alarm off.',
  discard: 'Discard',
  keepTracking: 'Keep tracking',

  snooze: `Snooze ${SNOOZE_MIN} min`,
  morningGreeting: 'Good morning',
  dayGreeting: 'Time to wake up',
  causes: {
    smartWake: 'You were stirring, so this is a gentle moment to get up.',
    due: 'This is the time you asked for.',
    snooze: 'Your snooze is over.'
  }
}
