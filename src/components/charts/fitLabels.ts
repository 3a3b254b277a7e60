import {pairs} from 'd3-array'

import {clamp} from '@utility/clamp'

// Longer labels need a wider gap to read as separate.
const GAP_PER_CHARACTER = 3

export interface AxisLabel {
  x: number
  text: string
}

/** Clamps `labels` to `width`, and keeps every n-th one for the smallest n at which none overlap. */
export const fitLabels = (labels: AxisLabel[], width: number, measureText: (text: string) => number): AxisLabel[] => {
  const clamped = labels.map(({x, text}) => ({text, x: clamp(x, measureText(text) / 2, width - measureText(text) / 2)}))

  for (let stride = 1; ; stride++) {
    const visible = clamped.filter((_, index) => index % stride === 0)

    const hasNoOverlap = pairs(visible).every(
      ([left, right]) =>
        right.x - left.x >=
        (measureText(left.text) + measureText(right.text)) / 2 + (left.text.length - 1) * GAP_PER_CHARACTER
    )

    if (hasNoOverlap) return visible
  }
}
