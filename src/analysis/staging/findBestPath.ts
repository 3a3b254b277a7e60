import {maxIndex} from 'd3-array'

/** Viterbi: the state for each step that gives the highest total score, when every change of state costs the same. */
export const findBestPath = (scores: number[][], changeCost: number): number[] => {
  if (scores.length === 0) return []

  let totals = scores[0].map(() => 0)

  const cameFrom = scores.map(stepScores => {
    const leader = maxIndex(totals)
    const afterChange = totals[leader] - changeCost
    const origins = totals.map((total, state) => (total >= afterChange ? state : leader))

    totals = totals.map((total, state) => Math.max(total, afterChange) + stepScores[state])

    return origins
  })

  const path = [maxIndex(totals)]

  for (let step = scores.length - 1; step > 0; step--) path.push(cameFrom[step][path[path.length - 1]])

  return path.reverse()
}
