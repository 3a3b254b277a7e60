import {mean, sum} from 'd3-array'

import {isAsleep} from '@analysis/staging/isAsleep'
import {EPOCHS_PER_MINUTE} from '@constants/time'
import {Stage} from '@data/models/Stage'

import {cohensKappa} from './cohensKappa'

export interface StagedNight {
  stages: (Stage | null)[]
  labels: (Stage | null)[]
}

interface Agreement {
  stageKappa: number
  wakeKappa: number
  sleepErrorMin: number
}

const toPairs = ({stages, labels}: StagedNight): Stage[][] =>
  stages.flatMap((stage, at) => {
    const label = labels[at]

    return stage && label ? [[stage, label]] : []
  })

/** Over the epochs that have both a stage and a label. The kappas pool all nights. */
export const measureAgreement = (nights: StagedNight[]): Agreement => {
  const pairsByNight = nights.map(toPairs)
  const pooled = pairsByNight.flat()

  const extraSleep = pairsByNight.map(pairs =>
    sum(pairs, ([stage, label]) => Number(isAsleep(stage)) - Number(isAsleep(label)))
  )

  return {
    stageKappa: cohensKappa(pooled),
    wakeKappa: cohensKappa(pooled.map(pair => pair.map(isAsleep))),
    sleepErrorMin: (mean(extraSleep, Math.abs) ?? NaN) / EPOCHS_PER_MINUTE
  }
}
