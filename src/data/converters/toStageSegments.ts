import {EPOCH_MS} from '@constants/time'

import {Night} from '../models/Night'
import {StageSegment} from '../models/Stage'

/** Converts `stageRuns` to time ranges, clamped to `endAt`. Gaps are omitted. */
export const toStageSegments = (night: Pick<Night, 'startAt' | 'endAt' | 'stageRuns'>): StageSegment[] => {
  const endAt = Date.parse(night.endAt)
  const segments: StageSegment[] = []
  let from = Date.parse(night.startAt)

  for (const [stage, epochs] of night.stageRuns) {
    const to = Math.min(endAt, from + epochs * EPOCH_MS)

    if (stage && to > from) segments.push({from, to, stage})
    from = to
  }

  return segments
}
