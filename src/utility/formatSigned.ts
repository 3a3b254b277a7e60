/** "+5 points" or "−12 min". */
export const formatSigned = (value: number, format: (magnitude: number) => string): string =>
  `${value < 0 ? '−' : '+'}${format(Math.abs(value))}`
