import {StyleSheet} from 'react-native'

import {COLORS} from '@styles/colors'
import {RADII, SPACE} from '@styles/metrics'

export default StyleSheet.create({
  sheet: {flex: 1, borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet, backgroundColor: COLORS.page},
  bar: {paddingLeft: SPACE.xl, paddingRight: SPACE.sm, paddingVertical: SPACE.md}
})
