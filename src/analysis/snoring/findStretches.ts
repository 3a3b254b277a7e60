/** The stretches that begin and end with a matching item and hold no more than `maxGap` others in a row. */
export const findStretches = <Item>(items: Item[], matches: (item: Item) => boolean, maxGap = 0): Item[][] => {
  const spans: {from: number; to: number}[] = []

  items.forEach((item, index) => {
    if (!matches(item)) return

    const last = spans[spans.length - 1]

    if (last && index - last.to <= maxGap) last.to = index + 1
    else spans.push({from: index, to: index + 1})
  })

  return spans.map(({from, to}) => items.slice(from, to))
}
