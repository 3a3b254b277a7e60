/** The cosine similarity, -1 to 1, over the length that two signals share. Silence resembles nothing. */
export const similarity = (first: number[], second: number[]): number => {
  let product = 0
  let firstEnergy = 0
  let secondEnergy = 0

  for (let at = Math.min(first.length, second.length) - 1; at >= 0; at--) {
    product += first[at] * second[at]
    firstEnergy += first[at] * first[at]
    secondEnergy += second[at] * second[at]
  }

  return product / Math.sqrt(firstEnergy * secondEnergy) || 0
}
