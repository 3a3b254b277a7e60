import {formatQuantity} from '@utility/formatQuantity'

export const PULSE_TEXT = {
  tabTitle: 'Pulse',
  measure: 'Measure pulse',
  emptyTitle: 'No readings yet',
  emptyBody: 'A fingertip on the camera gives your resting pulse in 20 seconds. It is best taken just after waking.',
  latest: 'Latest reading',
  trend: 'Trend',
  trendBasis: (count: number, mean: number): string => `Last ${count} readings, ${mean} bpm on average`,
  readings: 'Readings',
  morning: 'morning',
  deleteNamed: (reading: string): string => `Delete ${reading}`,
  deleteTitle: 'Delete this reading?',
  deleted: 'Reading deleted',

  title: 'Pulse check',
  introTitle: 'Cover the camera with a fingertip',
  introBody: 'Rest it lightly over the back lens and the light, and hold still for 20 seconds.',
  privacy: 'No picture is stored or sent.',
  start: 'Start',
  toGo: 'to go',
  progress: 'Pulse check progress',
  secondsLeft: (seconds: number): string => `${seconds} seconds to go`,
  guidance: {
    coverLens: {
      title: 'Cover the lens',
      body: 'The count begins by itself once your finger has settled.',
      signal: 'No finger yet'
    },
    restarted: {
      title: 'Your finger lifted',
      body: 'Cover the lens again. The count starts over.',
      signal: 'Starting over'
    },
    pressLighter: {
      title: 'Press more lightly',
      body: 'Pressure squeezes the blood out of your fingertip.',
      signal: 'Weak signal'
    },
    holdStill: {
      title: 'Hold still',
      body: 'Rest your hand and the phone on something steady.',
      signal: 'Unsteady signal'
    },
    good: {
      title: 'Just like that',
      body: 'Keep your fingertip lightly over the lens and the light.',
      signal: 'Good signal'
    }
  },

  unit: 'beats per minute',
  retry: 'Retry',
  saved: 'Pulse saved',
  range: {below: 'Below your usual range', within: 'Within your usual range', above: 'Above your usual range'},
  rangeBasis: (count: number, isMornings: boolean): string =>
    `From your last ${formatQuantity(count, isMornings ? 'morning' : 'reading')}`,
  rangeSummary: (low: number, high: number): string => `Your usual range is ${low} to ${high}`,
  rangeNeeds: (count: number): string => `Your usual range shows after ${formatQuantity(count, 'more saved reading')}.`,

  deniedTitle: 'The camera is off for Lullwake',
  deniedBody:
    'The pulse check sees your heartbeat in the colour of your fingertip. Allow the camera in Settings, then come back.',
  failures: {
    noFinger: {title: 'No fingertip was seen', body: 'Cover both the lens and the light, and keep them covered.'},
    tooFewFrames: {title: 'The camera stalled', body: 'Close other apps, turn off power saving, and try again.'},
    weakSignal: {
      title: 'The pulse was too faint',
      body: 'Press more lightly. If your hands are cold, warm them first.'
    },
    movement: {title: 'There was too much movement', body: 'Rest your hand and the phone on something steady.'},
    irregular: {
      title: 'The beats varied too much to count',
      body: 'Movement or talking can do that. Sit quietly and try again.'
    },
    ambiguous: {
      title: 'The signal was unclear',
      body: 'Move away from flickering light, shift your finger a little, and try again.'
    },
    noCamera: {title: 'No back camera was found', body: 'The pulse check needs a back camera with a light.'},
    noTorch: {
      title: 'This camera has no light',
      body: 'The pulse check needs the light to shine through your fingertip.'
    },
    inUse: {title: 'The camera is in use', body: 'Close the app or the call that is using it, and try again.'},
    failed: {title: 'The camera did not start', body: 'Try again. If it keeps failing, restart your phone.'}
  }
}
