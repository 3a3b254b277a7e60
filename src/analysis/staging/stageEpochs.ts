import {EpochSeries} from '@data/models/Epoch'
import {Stage, STAGES} from '@data/models/Stage'

import {describeNight} from './describeNight'
import {findBestPath} from './findBestPath'
import {FITTED_MODEL} from './fittedModel'
import {scoreStages} from './scoreStages'
import {StagingModel} from './StagingModel'

// In log odds: a stage lasts some 50 epochs for each time that it changes.
const STAGE_CHANGE_COST = 4

/** One stage per epoch, null in a gap. The bands come first, and the model decides only what they leave open. */
export const stageEpochs = (activity: EpochSeries, model: StagingModel = FITTED_MODEL): (Stage | null)[] => {
  const path = findBestPath(scoreStages(describeNight(activity), model), STAGE_CHANGE_COST)
  let next = 0

  return activity.map(value => (value === null ? null : STAGES[path[next++]]))
}
