import {StyleSheet} from 'react-native'

import {COLORS} from '@styles/colors'
import {SPACE} from '@styles/metrics'

export default StyleSheet.create({
  page: {flex: 1, backgroundColor: COLORS.page},
  scrollView: {borderBottomWidth: 1, borderBottomColor: 'transparent'},
  divided: {borderBottomColor: COLORS.line},
  header: {gap: SPACE.md, paddingHorizontal: SPACE.xl, paddingBottom: SPACE.md},
  footer: {gap: SPACE.sm, paddingHorizontal: SPACE.xl, paddingTop: SPACE.sm, paddingBottom: SPACE.md}
})
