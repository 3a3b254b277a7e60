import {COMMON_TEXT} from './common'

export const DATA_TEXT = {
  noCloud:
    'Accounts, cloud backup and feedback are unavailable in this version. You can still export your nights below.',
  backUp: 'Backup now',
  lastBackup: (when: string): string => `Last backup ${when}`,
  noBackupYet: 'No backup from this phone yet',
  progress: (progress: number): string => `${Math.round(progress * 100)}% done`,
  backedUp: 'Backup complete',
  backupKept: 'Your backup is kept. Renew Premium to add to it or restore it.',
  otherAccountTitle: 'Back up to a different account?',
  otherAccountBody: (email: string): string =>
    `The nights on this phone belong with another account. All of them will be copied to ${email}.`,

  restore: 'Restore',
  restoreTitle: 'Restore from the cloud?',
  restoreBody: 'Your backup is merged with what is on this phone. Where both have a night, the newer version stays.',
  noBackup: 'This account has no backup yet.',
  restoredTitle: 'Restore complete',
  effects: {added: 'Added', updated: 'Updated', removed: 'Removed'},
  kinds: {night: 'night', reading: 'pulse reading'},
  settingsUpdated: 'Updated your settings.',
  nothingNew: 'Everything was on this phone already.',

  exportDiary: 'Export sleep diary',
  exportDiaryDetail: 'CSV, for a spreadsheet or a doctor',
  exportSnapshot: 'Export everything',
  exportSnapshotDetail: 'A JSON file that you can restore',
  exportFailed: 'The file could not be made. Free some storage and try again.',
  sharedFooter: 'Tracked with Lullwake. An estimate, not a diagnosis.',
  restoreFile: 'Restore from a file',
  restoreFileDetail: 'Adds its nights, deleted ones too',
  notRestoredTitle: 'Nothing was changed',
  unreadable:
    'The file could not be read or stored. Check that it is a Lullwake snapshot and that the phone has free storage.',
  faults: {
    empty: (): string => 'That file is empty.',
    tooLarge: (): string => 'That file is over 100 MB, which is more than Lullwake can restore.',
    truncated: (): string => 'That file is cut short or damaged. Copy or export it again.',
    unknownFormat: (): string => 'That is not a Lullwake snapshot. Choose the JSON file that “Export everything” made.',
    newerFormat: (): string => 'That comes from a newer version of Lullwake. Update the app and try again.',
    invalid: (where: string): string => `That snapshot is damaged at ${where}.`
  },

  deleteAll: 'Delete all data',
  deleteIntro: 'This deletes from this phone:',
  deleted: [
    'Every night, with its stages and diary',
    'Every pulse reading',
    'Your settings and your song',
    'Unsent feedback and scheduled alarms',
    'What Lullwake wrote to your health app'
  ],
  deleteKeeps: 'Your account and any subscription stay.',
  deleteCloud: 'Delete my cloud backup too',
  cloudStays: 'Your cloud backup stays, and Restore brings back what it holds.',
  cloudGoes: 'Your cloud backup goes too.',
  deleteTitle: 'Delete all data?',
  cannotUndo: 'This cannot be undone.',
  deleteConfirm: 'Delete everything',
  deletionOutcomes: {
    deleted: 'All data deleted',
    healthPending: 'Deleted, except in your health app. Remove Lullwake’s entries there.',
    offline: COMMON_TEXT.noConnection
  }
}
