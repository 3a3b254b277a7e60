export const SETTINGS_TEXT = {
  title: 'Settings',
  textSize: 'Text size',
  textScales: {large: 'Large', xlarge: 'Extra large'},

  healthSync: 'Health sync',
  healthProgress: (done: number, total: number): string => `Updating ${done + 1} of ${total}`,
  healthNotices: {
    denied:
      'Health access was denied, so sync is off. Allow sleep and heart rate for Lullwake in your health app, then turn it on again.',
    unavailable: 'This phone has no health store. On Android, install Health Connect and try again.',
    writeFailed: 'Some changes have not reached your health app yet. Lullwake keeps trying.'
  },
  snoreDetection: 'Snore detection',
  snorePrivacy: 'No audio is stored or sent',
  microphoneDenied: 'Snore detection needs the microphone. You can allow it in your phone’s settings.',
  testAlarm: 'Test alarm',
  testTitle: 'This is your alarm',
  testBody: 'It starts quietly and reaches full volume in a minute. Try it with the phone on silent.',
  stopTest: 'Stop',

  subscription: 'Subscription',
  access: {free: 'Free', premium: 'Premium', lapsed: 'Ended'},
  paidUntil: (plan: string, date: string): string =>
    `${plan}, paid until ${date}. Change or cancel it in your app store.`,
  unconfirmed: 'Go online so that your subscription can be confirmed.',

  accountTitle: 'Account and backup',
  dataTitle: 'Your data',
  aboutTitle: 'About'
}
