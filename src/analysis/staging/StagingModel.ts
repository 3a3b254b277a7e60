/** One column per clue, with one value per tracked epoch. */
export type Clues = Record<string, number[]>

/** A logistic score: each clue's weight, by its name. */
export type Weights = Record<string, number>

export interface StagingModel {
  /** The odds of being awake against asleep. */
  awake: Weights
  /** The odds of deep against light sleep. */
  deep: Weights
  /** The odds of REM against light sleep. */
  rem: Weights
}
