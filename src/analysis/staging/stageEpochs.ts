import {EpochSeries} from '@data/models/Epoch'
import {Stage, STAGES} from '@data/models/Stage'

import {describeNight} from './describeNight'
import {findBestPath} from './findBestPath'
import {FITTED_MODEL} from './fittedModel'
import {scoreStages} from './scoreStages'
import {StagingModel} from './StagingModel'

// In log odds: what a change of stage must gain, so that stages come in runs.
const STAGE_CHANGE_COST = 2

/** One stage per epoch, null in a gap. The bands come first, and the model decides only what they leave open. */
export const stageEpochs = (activity: EpochSeries, model: StagingModel = FITTED_MODEL): (Stage | null)[] => {
  const path = findBestPath(scoreStages(describeNight(activity), model), STAGE_CHANGE_COST)
  let next = 0

  return activity.map(value => (value === null ? null : STAGES[path[next++]]))
}
