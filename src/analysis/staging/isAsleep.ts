import {Stage} from '@data/models/Stage'

/** A gap is never sleep. */
export const isAsleep = (stage: Stage | null): boolean => stage !== null && stage !== 'awake'
