export const STAGE_TEXT = {awake: 'Awake', rem: 'REM', light: 'Light', deep: 'Deep', gap: 'Not tracked', snore: 'Snore'}

export const OUTCOME_TEXT = {
  short: {
    brief: 'insufficient data',
    title: 'Stages: insufficient data',
    body: 'Stages and a score need at least 60 tracked minutes.'
  },
  still: {
    brief: 'no movement felt',
    title: 'Next to no movement was felt',
    body: 'So there are no stages or score. Lay the phone on the mattress beside your pillow, not on a table.'
  },
  untracked: {
    brief: 'insufficient data',
    title: 'Stages: insufficient data',
    body: 'No movement was recorded, so there are no stages or score.'
  },
  patchy: {
    brief: 'partly tracked',
    title: 'Too little was tracked for a score',
    body: 'A score needs 70% of the night. Keep Lullwake open and on screen until morning.'
  }
}

export const DETAIL_TEXT = {
  title: 'Night',
  quality: 'Quality',
  noScore: 'No score',
  asleep: (duration: string): string => `${duration} asleep`,
  asleepOf: (total: string): string => `asleep, of ${total}`,
  inBed: 'in bed',
  interrupted: 'Lullwake was closed during this night, so it ends where tracking stopped.',
  stages: 'Sleep stages',
  stagesSummary: (times: string, stages: string): string => `Sleep stages, ${times}. ${stages}.`,
  onset: 'Fell asleep in',
  noOnset: 'No sleep',
  snoring: 'Snoring',
  pulse: 'Pulse',
  bpm: (bpm: number): string => `${bpm} bpm`,
  why: (qualityPct: number): string => `Why ${qualityPct}%`,
  parts: {duration: 'Time asleep', depth: 'Deep and REM', continuity: 'Staying asleep', onset: 'Falling asleep'},
  points: (points: number, max: number): string =>
    points > max ? `${max} + ${points - max} bonus` : `${points} of ${max}`,
  capped: (points: number): string => `That makes ${points} points. The score stops at 100.`,
  sleepless: 'There were no ten unbroken minutes of sleep, so the score is 0.',
  edit: 'Edit',
  scrubHint: 'Touch the graph to read it',
  compare: 'Compare with another night',
  share: 'Share night',
  delete: 'Delete night',
  deleteTitle: 'Delete this night?',
  deleteBody: 'Its stages, its diary and its entry in your health app go too. This cannot be undone.',
  deleted: 'Night deleted',
  missingTitle: 'This night is gone',
  missingBody: 'It has been deleted.',
  lockedTitle: 'This night is kept for you',
  lockedBody: 'Renew Premium to open nights older than your last 7.'
}
