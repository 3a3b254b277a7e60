import {StyleSheet} from 'react-native'

import {COLORS} from '@styles/colors'
import {SPACE} from '@styles/metrics'

export default StyleSheet.create({
  page: {flex: 1, backgroundColor: COLORS.page},
  header: {gap: SPACE.md, paddingHorizontal: SPACE.xl, paddingBottom: SPACE.md},
  footer: {gap: SPACE.sm, paddingHorizontal: SPACE.xl, paddingTop: SPACE.sm, paddingBottom: SPACE.md}
})
