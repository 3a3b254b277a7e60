import {StyleSheet} from 'react-native'

import {COLORS} from '@styles/colors'
import {RADII, SPACE} from '@styles/metrics'

export default StyleSheet.create({
  lens: {position: 'absolute', borderRadius: RADII.pill, overflow: 'hidden', backgroundColor: COLORS.well},
  wide: {alignSelf: 'stretch'},
  guidance: {gap: SPACE.xs}
})
