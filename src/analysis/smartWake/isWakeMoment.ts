import {sort} from 'd3-array'

import {EpochSeries} from '@data/models/Epoch'

import {findSleepOnset} from '../staging/findSleepOnset'
import {stageEpochs} from '../staging/stageEpochs'
import {toMovement} from '../staging/toMovement'

const STIR_QUANTILE = 0.7

// Ranked among moving epochs only: most epochs are still, so among all of them any twitch would count.
const endsInStir = (movement: number[]): boolean => {
  const moving = sort(movement.filter(size => size > 0))
  // A night has few movements. When the percentile falls between two, the larger one counts, in favour of more sleep.
  const threshold = moving[Math.ceil(STIR_QUANTILE * (moving.length - 1))] ?? Infinity

  return movement[movement.length - 1] > threshold
}

/** Whether the last epoch of the night so far is one to ring in: one of its larger movements, after sleep onset. */
export const isWakeMoment = (activity: EpochSeries): boolean =>
  activity[activity.length - 1] !== null &&
  endsInStir(toMovement(activity)) &&
  findSleepOnset(stageEpochs(activity)) !== null
