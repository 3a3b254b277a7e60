import {randomUniform} from 'd3-random'

/** Creates a function that draws one value in [min, max) from the generator `random`. */
export const createUniformSampler =
  (random: () => number) =>
  (min: number, max: number): number =>
    randomUniform.source(random)(min, max)()
