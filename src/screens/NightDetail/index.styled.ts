import {StyleSheet} from 'react-native'

import {COLORS} from '@styles/colors'
import {RADII, SPACE} from '@styles/metrics'

export default StyleSheet.create({
  headline: {flexDirection: 'row', alignItems: 'center', gap: SPACE.lg},
  tile: {flexGrow: 1, flexBasis: '45%', justifyContent: 'space-between', gap: 0, paddingVertical: SPACE.md},
  part: {gap: SPACE.xs},
  track: {height: 8, borderRadius: RADII.pill, backgroundColor: COLORS.line, overflow: 'hidden'},
  earned: {height: '100%', borderRadius: RADII.pill, backgroundColor: COLORS.action}
})
