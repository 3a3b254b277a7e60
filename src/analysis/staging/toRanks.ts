/** Each value's place among all of them, from 0 to 1. Equal values share the middle of their places. */
export const toRanks = (values: number[]): number[] => {
  const counts = new Map<number, number>()
  const ranks = new Map<number, number>()
  let below = 0

  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1)

  for (const [value, count] of [...counts].sort(([one], [other]) => one - other)) {
    ranks.set(value, (below + count / 2) / values.length)
    below += count
  }

  return values.map(value => ranks.get(value) ?? 0)
}
