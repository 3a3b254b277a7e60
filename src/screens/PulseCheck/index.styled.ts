import {StyleSheet} from 'react-native'

import {COLORS} from '@styles/colors'
import {RADII, SPACE} from '@styles/metrics'

export default StyleSheet.create({
  lens: {position: 'absolute', borderRadius: RADII.pill, overflow: 'hidden', backgroundColor: COLORS.well},
  // Keeps the countdown's contrast over the camera preview.
  lensShade: {...StyleSheet.absoluteFill, backgroundColor: COLORS.black, opacity: 0.3},
  wide: {alignSelf: 'stretch'},
  guidance: {gap: SPACE.xs}
})
