import {EPOCH_MS, HOUR_MS} from '@constants/time'
import {EpochSeries} from '@data/models/Epoch'

import {isNearHandling} from '../staging/isNearHandling'
import {toMovement} from '../staging/toMovement'

// The calmest recorded sleepers move in over three epochs an hour.
const MIN_MOVING_EPOCHS_PER_HOUR = 1

/** Whether the phone felt next to nothing between being put down and picked up, as on a bedside table. */
export const isStillNight = (activity: EpochSeries): boolean => {
  const lyingDown = toMovement(activity).filter((_, at, all) => !isNearHandling(at, all.length))
  const hours = (lyingDown.length * EPOCH_MS) / HOUR_MS

  return lyingDown.filter(size => size > 0).length < MIN_MOVING_EPOCHS_PER_HOUR * hours
}
