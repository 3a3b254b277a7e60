import {count, sum} from 'd3-array'

import {EPOCHS_PER_MINUTE} from '@constants/time'
import {toStageRuns} from '@data/converters/stageRuns'
import {EpochSeries} from '@data/models/Epoch'
import {NightFigures, NightOutcome} from '@data/models/Night'
import {STAGES} from '@data/models/Stage'
import {apportion} from '@utility/apportion'

import {isStillNight} from './isStillNight'
import {scoreQuality} from '../quality/scoreQuality'
import {findSleepOnset} from '../staging/findSleepOnset'
import {stageEpochs} from '../staging/stageEpochs'

const MIN_TRACKED_EPOCHS = 60 * EPOCHS_PER_MINUTE
const MIN_TRACKED_SHARE = 0.7

const judgeOutcome = (activity: EpochSeries, trackedEpochs: number): NightOutcome => {
  if (trackedEpochs === 0) return 'untracked'
  if (trackedEpochs < MIN_TRACKED_EPOCHS) return 'short'
  if (isStillNight(activity)) return 'still'

  return trackedEpochs / activity.length < MIN_TRACKED_SHARE ? 'patchy' : 'scored'
}

/** A finished night's stages, minutes and score. */
export const analyseNight = (activity: EpochSeries): NightFigures => {
  const trackedEpochs = count(activity)
  const outcome = judgeOutcome(activity, trackedEpochs)
  const stages = outcome === 'scored' || outcome === 'patchy' ? stageEpochs(activity) : []
  const stageRuns = toStageRuns(stages)

  const totalMin = Math.round(activity.length / EPOCHS_PER_MINUTE)
  const [untrackedMin, trackedMin] = apportion([activity.length - trackedEpochs, trackedEpochs], totalMin)
  const stageEpochCounts = STAGES.map(stage =>
    sum(stageRuns, ([runStage, epochs]) => (runStage === stage ? epochs : 0))
  )

  const [awakeMin, remMin, lightMin, deepMin] = apportion(stageEpochCounts, trackedMin)

  const onset = findSleepOnset(stages)
  const sleepOnsetMin = onset === null ? null : Math.round(onset / EPOCHS_PER_MINUTE)
  const minutes = {awakeMin, lightMin, deepMin, remMin, sleepOnsetMin}
  const qualityPct = outcome === 'scored' ? scoreQuality(minutes).qualityPct : null

  return {outcome, totalMin, untrackedMin, ...minutes, qualityPct, stageRuns}
}
