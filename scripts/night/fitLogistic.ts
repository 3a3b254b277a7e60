import {range} from 'd3-array'

export interface Example {
  values: number[]
  isPositive: boolean
}

const MAX_STEPS = 50
const SETTLED_CHANGE = 1e-6
// Pulls the weights towards zero, which keeps them finite when a clue splits the examples perfectly.
const RIDGE = 1

/** Gauss-Jordan elimination. The matrix is positive definite, so it needs no pivoting. */
const solve = (matrix: number[][], target: number[]): number[] => {
  const rows = matrix.map((row, at) => [...row, target[at]])

  for (const pivot of range(rows.length)) {
    const unit = rows[pivot].map(cell => cell / rows[pivot][pivot])

    rows.forEach((row, at) => {
      rows[at] = at === pivot ? unit : row.map((cell, column) => cell - row[pivot] * unit[column])
    })
  }

  return rows.map(row => row[rows.length])
}

const findNewtonStep = (examples: Example[], weights: number[]): number[] => {
  const gradient = weights.map(weight => -RIDGE * weight)
  const curvature = weights.map((_, i) => weights.map((__, j): number => (i === j ? RIDGE : 0)))

  for (const {values, isPositive} of examples) {
    const chance = 1 / (1 + Math.exp(-values.reduce((total, value, i) => total + value * weights[i], 0)))

    for (let i = 0; i < values.length; i++) {
      gradient[i] += (Number(isPositive) - chance) * values[i]

      for (let j = 0; j < values.length; j++) curvature[i][j] += chance * (1 - chance) * values[i] * values[j]
    }
  }

  return solve(curvature, gradient)
}

/** Ridge logistic regression by Newton's method: one weight for each of an example's values. */
export const fitLogistic = (examples: Example[]): number[] => {
  let weights = examples[0].values.map(() => 0)

  for (let step = 0; step < MAX_STEPS; step++) {
    const changes = findNewtonStep(examples, weights)

    weights = weights.map((weight, at) => weight + changes[at])

    if (changes.every(change => Math.abs(change) < SETTLED_CHANGE)) break
  }

  return weights
}
