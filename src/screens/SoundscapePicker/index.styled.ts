import {StyleSheet} from 'react-native'

import {COLORS} from '@styles/colors'
import {RADII, SPACE} from '@styles/metrics'

export default StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs, marginHorizontal: -3},
  tile: {flexGrow: 1, flexBasis: '45%', padding: 3, borderRadius: RADII.card + 3},
  chosenTile: {backgroundColor: COLORS.action},
  face: {flexGrow: 1, justifyContent: 'space-between', gap: SPACE.xs, padding: SPACE.md, borderRadius: RADII.card}
})
