/** Returns the normalised correlation, -1 to 1, over the shorter signal's length. Returns 0 if either is all zeros. */
export const computeCorrelation = (first: number[], second: number[]): number => {
  let dotProduct = 0
  let firstEnergy = 0
  let secondEnergy = 0

  for (let index = Math.min(first.length, second.length) - 1; index >= 0; index--) {
    dotProduct += first[index] * second[index]
    firstEnergy += first[index] * first[index]
    secondEnergy += second[index] * second[index]
  }

  return dotProduct / Math.sqrt(firstEnergy * secondEnergy) || 0
}
