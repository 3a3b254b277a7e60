import {Tag} from '@data/models/Diary'

import {IconName} from './Icon'

export const TAG_ICONS: Record<Tag, IconName> = {
  caffeine: 'cafe',
  alcohol: 'wine',
  stress: 'flash',
  exercise: 'bicycle'
}
