import {StyleSheet} from 'react-native'

import {SPACE} from '@styles/metrics'

export default StyleSheet.create({
  reading: {marginHorizontal: SPACE.xl, marginBottom: SPACE.sm, paddingVertical: 0, paddingRight: SPACE.xs}
})
