import {createHash} from 'node:crypto'

import {randomLcg} from 'd3-random'

/** Returns a uniformly distributed value in [`min`, `max`), by default [0, 1). */
export type Random = (min?: number, max?: number) => number

export const createRandom = (seed: string): Random => {
  const getNextValue = randomLcg(createHash('sha256').update(seed).digest().readUInt32BE())

  return (min = 0, max = 1) => min + (max - min) * getNextValue()
}
