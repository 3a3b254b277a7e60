import {range, sum} from 'd3-array'

/**
 * Splits a whole `total` into whole shares in proportion to `weights`, by largest remainder, so that they add up
 * exactly. A weight of zero gets nothing, even when all are zero.
 */
export const apportion = (weights: number[], total: number): number[] => {
  const totalWeight = sum(weights)

  if (totalWeight === 0) return weights.map(() => 0)

  const exact = weights.map(weight => (weight * total) / totalWeight)
  const shares = exact.map(Math.floor)
  const byRemainder = range(weights.length).sort((one, other) => (exact[other] % 1) - (exact[one] % 1) || one - other)

  for (const at of byRemainder.slice(0, total - sum(shares))) shares[at] += 1

  return shares
}
