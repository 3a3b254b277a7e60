import {Tone} from './colors'

const GOOD_SCORE = 80

export const getScoreTone = (qualityPct: number): Tone => (qualityPct >= GOOD_SCORE ? 'good' : 'dawn')
