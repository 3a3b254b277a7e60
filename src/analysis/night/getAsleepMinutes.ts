import {NightFigures} from '@data/models/Night'

export const getAsleepMinutes = (night: Pick<NightFigures, 'lightMin' | 'deepMin' | 'remMin'>): number =>
  night.lightMin + night.deepMin + night.remMin
