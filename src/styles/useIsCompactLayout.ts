import {useWindowDimensions} from 'react-native'

import {useTextScale} from './textScale'

const PHONE_WIDTH = 390
const COMPACT_BREAKPOINT = 350

/** Whether the window is too narrow, at the current text scale, for side-by-side layouts. */
export const useIsCompactLayout = (): boolean => {
  const {width, fontScale} = useWindowDimensions()

  return Math.min(width, PHONE_WIDTH) / (useTextScale() * fontScale) < COMPACT_BREAKPOINT
}
