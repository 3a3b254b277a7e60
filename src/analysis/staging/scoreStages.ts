import {Stage, STAGES} from '@data/models/Stage'

import {NightDescription} from './describeNight'
import {Clues, StagingModel, Weights} from './StagingModel'

// Light sleep is the likeliest stage almost everywhere. Without a lift for the others, it would swallow their runs.
const LIFT: Record<Stage, number> = {awake: 0.3, rem: 0.5, light: 0, deep: 0.55}
// Set, not fitted: cycles differ between people, so a fit blurs them and REM becomes one block before morning.
const REM_CYCLE_WEIGHT = 0.25

const toLogOdds = (clues: Clues, weights: Weights, epochs: number): Float64Array => {
  const logOdds = new Float64Array(epochs)

  for (const [name, column] of Object.entries(clues)) {
    const weight = weights[name]

    for (let at = 0; at < epochs; at++) logOdds[at] += weight * column[at]
  }

  return logOdds
}

/** Each epoch's log odds of each of `STAGES` against light sleep. A stage that the bands rule out has none. */
export const scoreStages = ({allowed, nearCycleEnd, clues}: NightDescription, model: StagingModel): number[][] => {
  const awake = toLogOdds(clues.awake, model.awake, allowed.length)
  const deep = toLogOdds(clues.deep, model.deep, allowed.length)
  const rem = toLogOdds(clues.rem, model.rem, allowed.length)

  return allowed.map((isAllowed, at) => {
    const timedRem = rem[at] + REM_CYCLE_WEIGHT * nearCycleEnd[at]
    const asleep = Math.log(1 + Math.exp(deep[at]) + Math.exp(timedRem))
    const logOdds = {awake: awake[at] + asleep, rem: timedRem, light: 0, deep: deep[at]}

    return STAGES.map(stage => (isAllowed[stage] ? logOdds[stage] + LIFT[stage] : -Infinity))
  })
}
