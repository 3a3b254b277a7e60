import {NightFigures} from '@data/models/Night'

/** Wraps `select` to return null for an unstaged night, whose zero values mean "unknown". */
export const selectIfStaged =
  (select: (night: NightFigures) => number) =>
  (night: NightFigures): number | null =>
    night.stageRuns.length > 0 ? select(night) : null
