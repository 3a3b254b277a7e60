import {range, sum} from 'd3-array'

import {EPOCHS_PER_MINUTE} from '@constants/time'
import type {EpochSeries} from '@data/models/Epoch'

const MIN_SNORES_PER_MINUTE = 4
// A spell's first and last minutes count when half full, or every spell would be rounded up at both ends.
const MIN_SHARE_OF_NEIGHBOUR = 0.5

/** The minutes of snoring, as indexes from the night's start. Null when the night was never listened to. */
export const findSnoreMinutes = (snores: EpochSeries): number[] | null => {
  if (snores.every(count => count === null)) return null

  const perMinute = range(0, snores.length, EPOCHS_PER_MINUTE).map(from =>
    sum(snores.slice(from, from + EPOCHS_PER_MINUTE))
  )

  return range(perMinute.length).filter(minute => {
    const neighbours = [perMinute[minute - 1] ?? 0, perMinute[minute + 1] ?? 0]
    const isInsideSpell = Math.min(...neighbours) >= MIN_SNORES_PER_MINUTE
    const isHalfFull = perMinute[minute] >= Math.max(...neighbours) * MIN_SHARE_OF_NEIGHBOUR

    return perMinute[minute] >= MIN_SNORES_PER_MINUTE && (isInsideSpell || isHalfFull)
  })
}
