import type {Reverb} from '../dsp/addReverb'

export const BEDROOM: Reverb = {decaySec: 0.4, wetDb: -20}
export const STUDIO: Reverb = {decaySec: 1, wetDb: -13}
export const HALL: Reverb = {decaySec: 1.8, wetDb: -11}
