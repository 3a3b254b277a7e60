export const NOTIFICATION_TEXT = {
  alarmChannel: 'Second alarm',
  noticeChannel: 'Tracking notices',
  nightInProgress: 'Night in progress',
  alarm: {title: 'Time to wake up', body: 'Open Lullwake to stop or snooze the alarm.'},
  sensingStopped: {
    title: 'Tracking has paused',
    body: 'Open Lullwake and leave it on screen to carry on. Any alarm you set will still ring.'
  },
  appClosed: {
    title: 'Lullwake was closed during the night',
    body: 'Open it to see what was tracked. Keep Night mode open until morning.'
  }
}
