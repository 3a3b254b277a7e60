import {StyleSheet} from 'react-native'

import {COLORS} from './colors'
import {RADII, SPACE} from './metrics'

export const surfaces = StyleSheet.create({
  card: {
    padding: SPACE.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: COLORS.line,
    backgroundColor: COLORS.card
  },
  ruled: {borderTopWidth: 1, borderTopColor: COLORS.line},
  /** Content container of a page's scroll view. */
  pageContent: {flexGrow: 1, gap: SPACE.md, paddingHorizontal: SPACE.xl, paddingBottom: SPACE.md}
})
