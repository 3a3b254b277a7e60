export const FONTS = {
  light: 'Lexend_300Light',
  regular: 'Lexend_400Regular',
  bold: 'Lexend_600SemiBold'
}

export type Weight = keyof typeof FONTS

/** Sizes for the Large setting. `maxSystemScale` caps the system font scale, so that large text fits the screen. */
export const TYPE = {
  caption: {size: 15, leading: 1.35, weight: 'regular', maxSystemScale: 2},
  control: {size: 17, leading: 1.3, weight: 'regular', maxSystemScale: 2},
  body: {size: 18, leading: 1.35, weight: 'regular', maxSystemScale: 2},
  lead: {size: 20, leading: 1.35, weight: 'regular', maxSystemScale: 1.8},
  cardTitle: {size: 20, leading: 1.3, weight: 'bold', maxSystemScale: 1.8},
  heading: {size: 25, leading: 1.25, weight: 'bold', maxSystemScale: 1.5},
  title: {size: 30, leading: 1.2, weight: 'bold', maxSystemScale: 1.3},
  dial: {size: 50, leading: 1.1, weight: 'bold', maxSystemScale: 1},
  clock: {size: 88, leading: 1.1, weight: 'bold', maxSystemScale: 1}
} as const

export type TypeStyle = keyof typeof TYPE
