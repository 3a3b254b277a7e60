import {StyleSheet} from 'react-native'

import {COLORS} from '@styles/colors'
import {RADII, SPACE, TOUCH_TARGET} from '@styles/metrics'

export default StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADII.pill
  },
  small: {minHeight: TOUCH_TARGET},
  regular: {minHeight: 60},
  huge: {minHeight: 100},
  action: {backgroundColor: COLORS.action},
  dawn: {backgroundColor: COLORS.dawn},
  bright: {backgroundColor: COLORS.text},
  dark: {backgroundColor: COLORS.page},
  outline: {borderWidth: 2, borderColor: COLORS.line},
  danger: {borderWidth: 2, borderColor: COLORS.line},
  night: {borderWidth: 2, borderColor: COLORS.emberLine},
  link: {minWidth: TOUCH_TARGET, paddingHorizontal: SPACE.xs}
})
