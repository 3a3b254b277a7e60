import {StyleSheet} from 'react-native'

import {SPACE} from '@styles/metrics'

export default StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', paddingVertical: SPACE.sm},
  name: {width: '31%'},
  nameOnOwnLine: {width: '100%'},
  cell: {flexGrow: 1, flexBasis: '34%', alignItems: 'flex-end'}
})
