import {EpochSeries} from '@data/models/Epoch'

import {AllowedStages, findAllowedStages} from './findAllowedStages'
import {findSleepOnset} from './findSleepOnset'
import {smoothMovement} from './smoothMovement'
import {Clues, ScoredStage} from './StagingModel'
import {toMovement} from './toMovement'
import {toMovementClues} from './toMovementClues'
import {toRanks} from './toRanks'
import {toTimeClues} from './toTimeClues'

/** What is known of each tracked epoch before any weight is applied. */
export interface NightDescription {
  allowed: AllowedStages[]
  /** 1 where a 90-minute cycle ends, and -1 halfway through it. */
  nearCycleEnd: number[]
  clues: Record<ScoredStage, Clues>
}

/** After a change to the clues, fit the weights again with `npm run fit`. */
export const describeNight = (activity: EpochSeries): NightDescription => {
  const movement = toMovement(activity)
  const allowed = findAllowedStages(smoothMovement(movement))
  const isSurelyAwake = allowed.map(({light, deep}) => !light && !deep)
  const settledAt = findSleepOnset(isSurelyAwake.map(isAwake => (isAwake ? 'awake' : 'light'))) ?? 0

  const {size, sizeNearby, sinceMovement, untilMovement, sinceWaking} = toMovementClues(movement, isSurelyAwake)
  const {justInBed, lateness, pastFirstHour, cycleSine, cycleCosine} = toTimeClues(activity, settledAt)
  const bias = movement.map(() => 1)

  // Sleep's depth is judged by ranks within the night, since a mattress feels more movements than a wrist does.
  return {
    allowed,
    nearCycleEnd: cycleCosine,
    clues: {
      awake: {bias, size, sizeNearby, sinceMovement, untilMovement, justInBed},
      deep: {bias, sinceMovement: toRanks(sinceMovement), lateness, cycleSine, cycleCosine},
      rem: {
        bias,
        untilMovement: toRanks(untilMovement),
        sinceWaking: toRanks(sinceWaking),
        lateness,
        pastFirstHour
      }
    }
  }
}
