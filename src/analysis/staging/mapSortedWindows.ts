import {bisectLeft} from 'd3-array'

/** Summarises the odd-sized window around each value, which is handed over sorted and is cut short at both ends. */
export const mapSortedWindows = (values: number[], size: number, summarise: (sorted: number[]) => number): number[] => {
  const reach = (size - 1) / 2
  const sorted = values.slice(0, reach).sort((one, other) => one - other)

  return values.map((_, at) => {
    const entering: number | undefined = values[at + reach]
    const leaving = at > reach ? values[at - reach - 1] : undefined

    if (entering !== leaving) {
      if (entering !== undefined) sorted.splice(bisectLeft(sorted, entering), 0, entering)
      if (leaving !== undefined) sorted.splice(bisectLeft(sorted, leaving), 1)
    }

    return summarise(sorted)
  })
}
