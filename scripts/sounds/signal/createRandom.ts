import {createHash} from 'node:crypto'

import {randomLcg} from 'd3-random'

/** Draws evenly between two bounds, by default 0 and 1. */
export type Random = (low?: number, high?: number) => number

export const createRandom = (seed: string): Random => {
  const draw = randomLcg(createHash('sha256').update(seed).digest().readUInt32BE())

  return (low = 0, high = 1) => low + (high - low) * draw()
}
