export const COMMON_TEXT = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  ok: 'OK',
  save: 'Save',
  off: 'Off',
  none: 'None',
  loading: 'Loading',
  tryAgain: 'Try again',
  openSettings: 'Open Settings',
  premium: 'Premium',
  estimate: 'An estimate, not a diagnosis',
  noConnection: 'No connection, try later',
  noValue: '–',
  loadFailedTitle: 'This could not be read',
  loadFailedBody: 'Nothing was lost. Try again, or restart Lullwake.',
  crashTitle: 'Something went wrong',
  crashBody: 'Your nights are safe, and a night in progress carries on.',
  deleteFailed: 'That could not be deleted. Try again.',
  saveFailed: 'That could not be saved. Free some storage and try again.'
}

export const TAB_TEXT = {Home: 'Alarm', History: 'History', Pulse: 'Pulse', Settings: 'Settings'}
