import {Stage} from '@data/models/Stage'

/** Awake is scored against all sleep, and deep and REM each against light sleep. */
export type ScoredStage = Exclude<Stage, 'light'>

/** One column per clue, by its name, with one value per tracked epoch. */
export type Clues = Record<string, number[]>

/** A logistic score: each clue's weight, by its name. */
export type Weights = Record<string, number>

export type StagingModel = Record<ScoredStage, Weights>
