import {StyleSheet} from 'react-native'

import {COLORS} from '@styles/colors'
import {RADII, SPACE} from '@styles/metrics'

export default StyleSheet.create({
  backdrop: {...StyleSheet.absoluteFill, backgroundColor: COLORS.black},
  middle: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.xxl},
  soundscape: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: COLORS.emberLine
  }
})
