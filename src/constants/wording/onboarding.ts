export const ONBOARDING_TEXT = {
  panels: [
    {
      picture: 'mattress',
      title: 'Place your phone on the mattress',
      body: 'Beside your pillow, never under it. It senses how you move.'
    },
    {
      picture: 'charger',
      title: 'Plug it in',
      body: 'Lullwake works all night, and a flat battery cannot wake you.'
    },
    {
      picture: 'open',
      title: 'Keep the app open overnight',
      body: 'The screen dims by itself. The alarm rings even on silent.'
    }
  ],
  next: 'Next',
  finish: 'Get started',
  step: (step: number, count: number): string => `Step ${step} of ${count}`,
  permissionsTitle: 'Before your first night',
  permissionsBody: 'You can change these later in your phone’s settings.',
  permissions: {
    motion: {title: 'Motion', reason: 'Your movement is how Lullwake tells light sleep from deep.'},
    microphone: {title: 'Microphone', reason: 'Optional, and only to count snoring. No audio is stored or sent.'},
    notifications: {title: 'Notifications', reason: 'For a second alarm that rings even if the app gets closed.'}
  },
  allow: (title: string): string => `Allow ${title.toLowerCase()}`,
  granted: 'Allowed',
  denied: 'Not allowed'
} as const
