export const toDecibels = (gain: number): number => 20 * Math.log10(gain)

export const toGain = (decibels: number): number => 10 ** (decibels / 20)
