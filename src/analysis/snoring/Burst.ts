export interface Burst {
  startSec: number
  lengthSec: number
  peakPower: number
}

export const endSec = ({startSec, lengthSec}: Burst): number => startSec + lengthSec
