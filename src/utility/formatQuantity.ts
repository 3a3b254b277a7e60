/** "1 night", "1,825 nights". */
export const formatQuantity = (count: number, noun: string): string =>
  `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`
