import {cumsum} from 'd3-array'

type MovementClues = Record<'size' | 'sizeNearby' | 'sinceMovement' | 'untilMovement' | 'sinceWaking', number[]>

const NEARBY_REACH_EPOCHS = 10

const averageNearby = (values: number[]): number[] => {
  const sumBefore = cumsum([0, ...values])

  return values.map((_, at) => {
    const from = Math.max(0, at - NEARBY_REACH_EPOCHS)
    const to = Math.min(values.length, at + NEARBY_REACH_EPOCHS + 1)

    return (sumBefore[to] - sumBefore[from]) / (to - from)
  })
}

const logEpochsSince = (events: boolean[]): number[] => {
  let epochs = 0

  return events.map(happens => {
    epochs = happens ? 0 : epochs + 1

    return Math.log1p(epochs)
  })
}

/** What the movement at and around each epoch says of it. */
export const toMovementClues = (movement: number[], isSurelyAwake: boolean[]): MovementClues => {
  const size = movement.map(value => Math.sqrt(Math.min(1, value)))
  const isMoving = movement.map(value => value > 0)

  return {
    size,
    sizeNearby: averageNearby(size),
    sinceMovement: logEpochsSince(isMoving),
    untilMovement: logEpochsSince([...isMoving].reverse()).reverse(),
    sinceWaking: logEpochsSince(isSurelyAwake)
  }
}
