import {NightFigures} from '@data/models/Night'

import {isStaged} from './isStaged'

/** Wraps `select` to return null for an unstaged night, whose zero values mean "unknown". */
export const selectIfStaged =
  (select: (night: NightFigures) => number) =>
  (night: NightFigures): number | null =>
    isStaged(night) ? select(night) : null
