import {Stage, StageRun} from '../models/Stage'

export const toStageRuns = (stages: (Stage | null)[]): StageRun[] => {
  const runs: StageRun[] = []

  stages.forEach((stage, at) => {
    if (stage === stages[at - 1]) runs[runs.length - 1][1] += 1
    else runs.push([stage, 1])
  })

  return runs
}

export const toEpochStages = (runs: StageRun[]): (Stage | null)[] =>
  runs.flatMap(([stage, epochs]) => new Array<Stage | null>(epochs).fill(stage))
