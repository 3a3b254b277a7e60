export const HOME_TEXT = {
  title: 'Wake me at',
  empty: 'No nights yet. Start your first night.',
  lastNight: 'Last night',
  dial: 'Wake time',
  timeLeft: (duration: string): string => `in ${duration}`,
  earlier: '5 minutes earlier',
  later: '5 minutes later',
  hourEarlier: '1 hour earlier',
  hourLater: '1 hour later',
  smartWindow: 'Smart window',
  alarmSound: 'Alarm',
  soundscape: 'Soundscape',
  alarmIsOff: 'The alarm is off until you start the night.',
  alarmIsOffShort: 'The alarm is off until you start.',
  start: 'Start night',
  startWithoutAlarm: 'Track without an alarm',

  noMotionTitle: 'Lullwake cannot sense movement',
  noMotionBody:
    'Motion access is off, or the sensor sends nothing. Without it there are no stages, score or smart window.',
  alarmOnly: 'Alarm only',

  checksTitle: 'Before you sleep',
  lowBattery: 'The battery is low and not charging. Plug the phone in.',
  noSecondAlarm: 'Notifications are off or muted, so there is no second alarm if Lullwake gets closed.',
  earbuds: 'If earbuds or a speaker are connected, the alarm plays there.',
  keepOpen: 'Keep Lullwake open. If it is closed, an iPhone on silent only vibrates.',
  allowNotifications: 'Allow notifications',
  goOn: 'Continue',

  closedTitle: 'Lullwake was closed during the night',
  closedSaved: 'The night is saved up to that moment. Keep Night mode open until morning, with the phone plugged in.',
  closedEmpty: 'Nothing was tracked. Keep Night mode open until morning, with the phone plugged in.',
  seeNight: 'See the night',
  unsaved: 'Your night is not saved yet. Free some storage and keep Lullwake open: it keeps trying.'
}
