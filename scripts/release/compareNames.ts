import {difference} from 'd3-array'

/** Returns one error message for each name that is in only one of `actual` and `expected`. */
export const compareNames = (label: string, actual: Iterable<string>, expected: string[]): string[] => [
  ...Array.from(difference(actual, expected), name => `Unexpected ${label}: ${name}`),
  ...Array.from(difference(expected, actual), name => `Missing ${label}: ${name}`)
]
