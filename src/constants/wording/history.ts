import {formatQuantity} from '@utility/formatQuantity'

export const HISTORY_TEXT = {
  title: 'History',
  views: {nights: 'Nights', week: 'Week', month: 'Month'},
  emptyTitle: 'Your nights will gather here',
  emptyBody: 'Track one to see its stages and score.',
  toAlarm: 'Set the alarm',
  olderKept: (count: number): string => `${formatQuantity(count, 'older night')} ${count === 1 ? 'is' : 'are'} kept`,
  olderKeptDetail: 'Nothing is deleted. Renew Premium to open them.'
}

export const COMPARE_TEXT = {
  title: 'Compare',
  sides: ['First night', 'Second night'],
  pick: 'Choose a night',
  tooFewTitle: 'Two nights are needed',
  tooFewBody: 'Once you have tracked two, you can set them side by side here.',
  same: 'same',
  figures: {
    quality: 'Quality',
    asleep: 'Asleep',
    inBed: 'In bed',
    bedtime: 'Bedtime',
    wake: 'Woke up',
    onset: 'Fell asleep'
  }
}
