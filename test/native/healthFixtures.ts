export const toIsoTime = (time: string) => `2027-01-12T${time}:00.000Z`

/** Five runs of 10 minutes each. The third is a gap. */
export const NIGHT = {
  id: 'night-1',
  startAt: toIsoTime('01:00'),
  endAt: toIsoTime('01:50'),
  updatedAt: toIsoTime('01:50'),
  timeZone: 'Europe/Berlin',
  stageRuns: ['awake', 'light', null, 'deep', 'rem'].map(stage => [stage, 20])
}

export const READING = {
  id: 'reading-1',
  bpm: 58,
  durationSec: 20,
  takenAt: toIsoTime('07:05'),
  updatedAt: toIsoTime('07:05')
}
