import {StyleSheet} from 'react-native'

import {COLORS} from '@styles/colors'
import {RADII, SPACE, TOUCH_TARGET} from '@styles/metrics'

export default StyleSheet.create({
  header: {height: TOUCH_TARGET, marginLeft: -SPACE.md, marginBottom: -SPACE.md},
  dots: {flexDirection: 'row', alignSelf: 'center', gap: SPACE.sm, marginBottom: SPACE.md},
  dot: {width: 10, height: 10, borderRadius: RADII.pill, backgroundColor: COLORS.line},
  currentDot: {width: 28, backgroundColor: COLORS.action}
})
