import type {Room} from '../signal/addRoom'

export const BEDROOM: Room = {decaySec: 0.4, wetDb: -20}
export const STUDIO: Room = {decaySec: 1, wetDb: -13}
export const HALL: Room = {decaySec: 1.8, wetDb: -11}
