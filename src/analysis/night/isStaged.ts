import {NightFigures} from '@data/models/Night'

export const isStaged = (night: Pick<NightFigures, 'stageRuns'>): boolean => night.stageRuns.length > 0
