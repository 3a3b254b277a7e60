import {describeNight} from '@analysis/staging/describeNight'
import {ScoredStage, StagingModel, Weights} from '@analysis/staging/StagingModel'
import {Stage} from '@data/models/Stage'
import {NightRecording} from '@dev/recordings/parseNightRecording'

import {Example, fitLogistic} from './fitLogistic'

const DECIMALS = 3

/** Fits the three scores on the labelled epochs that the bands leave open. */
export const fitModel = (recordings: NightRecording[]): StagingModel => {
  const nights = recordings.map(({activity, labels}) => ({
    ...describeNight(activity),
    labels: labels.filter((_, at) => activity[at] !== null)
  }))

  const fitOdds = (stage: ScoredStage, rivals: Stage[]): Weights => {
    const examples = nights.flatMap(night => {
      const columns = Object.values(night.clues[stage])

      return night.labels.flatMap((label, at): Example[] => {
        const isOpen = night.allowed[at][stage] && rivals.some(rival => night.allowed[at][rival])
        const isRelevant = label === stage || rivals.some(rival => rival === label)

        return isOpen && isRelevant ? [{values: columns.map(column => column[at]), isPositive: label === stage}] : []
      })
    })

    if (!examples.some(({isPositive}) => isPositive)) throw new Error(`Too few epochs are labelled ${stage} to fit on`)

    const weights = fitLogistic(examples)

    return Object.fromEntries(
      Object.keys(nights[0].clues[stage]).map((name, at) => [name, Number(weights[at].toFixed(DECIMALS))])
    )
  }

  return {
    awake: fitOdds('awake', ['rem', 'light', 'deep']),
    deep: fitOdds('deep', ['light']),
    rem: fitOdds('rem', ['light'])
  }
}
