import {cumsum, range} from 'd3-array'

import {EPOCHS_PER_MINUTE} from '@constants/time'
import {EpochSeries} from '@data/models/Epoch'

import {AllowedStages, findAllowedStages} from './findAllowedStages'
import {findSleepOnset} from './findSleepOnset'
import {smoothMovement} from './smoothMovement'
import {Clues} from './StagingModel'
import {toMovement} from './toMovement'
import {toRanks} from './toRanks'

/** What is known of each tracked epoch before any weight is applied. */
export interface NightDescription {
  allowed: AllowedStages[]
  wakeClues: Clues
  sleepClues: Clues
}

const NEARBY_REACH_EPOCHS = 10
const CYCLE_MIN = 90
const USUAL_NIGHT_MIN = 480
const SETTLING_MIN = 15
const PRESSURE_DECAY_MIN = 120
const FIRST_HOUR_MIN = 60

const shareMovingNearby = (movement: number[]): number[] => {
  const movingBefore = cumsum([0, ...movement.map(Math.sign)])

  return movement.map((_, at) => {
    const from = Math.max(0, at - NEARBY_REACH_EPOCHS)
    const to = Math.min(movement.length, at + NEARBY_REACH_EPOCHS + 1)

    return (movingBefore[to] - movingBefore[from]) / (to - from)
  })
}

const measureStillness = (movement: number[]): number[] => {
  let stillEpochs = 0

  return movement.map(size => {
    stillEpochs = size > 0 ? 0 : stillEpochs + 1

    return Math.log1p(stillEpochs)
  })
}

export const describeNight = (activity: EpochSeries): NightDescription => {
  const movement = toMovement(activity)
  const allowed = findAllowedStages(smoothMovement(movement))
  const tracked = range(activity.length).filter(at => activity[at] !== null)
  const minutesSince = (origin: number): number[] =>
    tracked.map(at => Math.max(0, at - tracked[origin]) / EPOCHS_PER_MINUTE)
  const inBed = minutesSince(0)
  const settled = minutesSince(findSleepOnset(allowed.map(({light, deep}) => (light || deep ? 'light' : 'awake'))) ?? 0)
  const size = movement.map(value => Math.sqrt(Math.min(1, value)))
  const movingNearby = shareMovingNearby(movement)
  const stillBefore = measureStillness(movement)
  const stillAfter = measureStillness([...movement].reverse()).reverse()
  const bias = movement.map(() => 1)

  return {
    allowed,
    wakeClues: {
      bias,
      size,
      movingNearby,
      stillBefore,
      stillAfter,
      lateness: inBed.map(minute => Math.min(1, minute / USUAL_NIGHT_MIN)),
      settling: inBed.map(minute => Math.exp(-minute / SETTLING_MIN))
    },
    sleepClues: {
      bias,
      movingNearby: toRanks(movingNearby),
      stillBefore: toRanks(stillBefore),
      stillAfter: toRanks(stillAfter),
      lateness: settled.map(minute => Math.min(1, minute / USUAL_NIGHT_MIN)),
      pressure: settled.map(minute => Math.exp(-minute / PRESSURE_DECAY_MIN)),
      pastFirstHour: settled.map(minute => Number(minute >= FIRST_HOUR_MIN)),
      cycleSine: settled.map(minute => Math.sin((2 * Math.PI * minute) / CYCLE_MIN)),
      cycleCosine: settled.map(minute => Math.cos((2 * Math.PI * minute) / CYCLE_MIN))
    }
  }
}
