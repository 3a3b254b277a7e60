const TOLERANCE = 0.05

export const isSameRate = (bpm: number, otherBpm: number): boolean => Math.abs(bpm - otherBpm) <= TOLERANCE * bpm
