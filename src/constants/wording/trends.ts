import {formatQuantity} from '@utility/formatQuantity'

export const TREND_TEXT = {
  previous: (unit: string): string => `Previous ${unit}`,
  next: (unit: string): string => `Next ${unit}`,
  emptyTitle: (unit: string): string => `No scored nights this ${unit}`,
  emptyBody: 'The graphs draw on nights of at least an hour that got a score.',

  asleep: 'Time asleep',
  goal: (duration: string): string => `Goal ${duration}`,
  goalTitle: 'Sleep goal',
  goalBody: 'It moves the line in the graphs. It does not change your scores.',
  lessGoal: '15 minutes less',
  moreGoal: '15 minutes more',
  quality: 'Quality',
  stageMix: 'Stage mix',
  deepAndRem: (duration: string): string => `${duration} deep + REM`,
  schedule: 'Bed and wake times',
  bedtimeShift: (duration: string, isLater: boolean): string => `to bed ${duration} ${isLater ? 'later' : 'earlier'}`,
  regularity: (bed: string, wake: string): string => `Bedtime varies by about ${bed}, wake time by ${wake}.`,
  pulse: 'Morning pulse',
  noPulse: 'Measure your pulse after waking, and it shows here.',
  snoring: 'Snoring',
  mood: 'Mood',
  moodOutOf: (mood: number): string => `${mood} of 5`,

  points: (points: number): string => formatQuantity(points, 'point'),
  change: (size: string, isUp: boolean): string => `${isUp ? 'up' : 'down'} ${size}`,
  noChange: 'no change',
  basis: (count: number, of: number): string => `Average · ${count} of ${formatQuantity(of, 'night')}`,
  changeBasis: (unit: string): string => `Changes are on the ${unit} before. Touch a graph to read a day.`,
  notTracked: 'not tracked',
  notScored: 'no score',
  notMeasured: 'no value',

  calendar: 'Calendar',
  under: (percent: number): string => `under ${percent}%`,
  best: 'Best night',
  worst: 'Worst night',

  tags: 'What goes with your sleep',
  tagCounts: (tagged: number, untagged: number): string => `${tagged} with, ${untagged} without`,
  tagQualities: (tagged: number, untagged: number): string => `${tagged}% against ${untagged}%`,
  tagMissing: (tagged: number, untagged: number): string =>
    `needs ${[tagged > 0 && `${tagged} more with`, untagged > 0 && `${untagged} more without`].filter(Boolean).join(' and ')}`,
  noClearDifference: 'No clear difference',
  tagsNote: (days: number): string =>
    `Quality with and without each tag, over the ${days} days up to here. What goes together need not be a cause.`
}
