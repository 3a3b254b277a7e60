import {useWindowDimensions} from 'react-native'

import {useTextScale} from '@styles/textScale'
import {TYPE} from '@styles/type'

// Larger labels would leave no room for the plot. The values are also available as text.
const MAX_SYSTEM_SCALE = 1.3

// Glyph widths of Lexend in em, rounded up.
const estimateWidthEm = (text: string): number =>
  [...text].reduce((sum, letter) => sum + (/[\s:.il]/.test(letter) ? 0.34 : /[mwMW%]/.test(letter) ? 0.96 : 0.63), 0)

interface ChartFont {
  size: number
  measureText: (text: string) => number
}

/** SVG text ignores font scaling, so charts apply the text size setting and the system's `fontScale` themselves. */
export const useChartFont = (): ChartFont => {
  const size = TYPE.caption.size * useTextScale() * Math.min(useWindowDimensions().fontScale, MAX_SYSTEM_SCALE)

  return {size, measureText: text => estimateWidthEm(text) * size}
}
