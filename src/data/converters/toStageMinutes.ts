import {NightFigures} from '../models/Night'
import {StageMinutes, STAGES} from '../models/Stage'

/** Returns the rows whose minutes sum to a staged night's `totalMin`. */
export const toStageMinutes = (night: NightFigures): StageMinutes[] => [
  ...STAGES.map(stage => ({stage, minutes: night[`${stage}Min`]})),
  ...(night.untrackedMin > 0 ? [{stage: 'gap' as const, minutes: night.untrackedMin}] : [])
]
