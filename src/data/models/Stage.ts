/** In the hypnogram's order, top to bottom. */
export const STAGES = ['awake', 'rem', 'light', 'deep'] as const

export type Stage = (typeof STAGES)[number]

/** A stage and how many epochs it lasts. A null stage is a gap. */
export type StageRun = [stage: Stage | null, epochs: number]

/** A run placed on the clock, in milliseconds since 1970. */
export interface StageSegment {
  from: number
  to: number
  stage: Stage
}

export interface StageMinutes {
  stage: Stage | 'gap'
  minutes: number
}
