import {EPOCHS_PER_MINUTE} from '@constants/time'
import {Stage} from '@data/models/Stage'

import {isAsleep} from './isAsleep'

const ONSET_EPOCHS = 10 * EPOCHS_PER_MINUTE

/** The epoch that begins the first 10 minutes of unbroken sleep, or null when they never come. */
export const findSleepOnset = (stages: (Stage | null)[]): number | null => {
  let start = 0

  for (let at = 0; at < stages.length; at++) {
    if (!isAsleep(stages[at])) start = at + 1
    else if (at + 1 - start === ONSET_EPOCHS) return start
  }

  return null
}
