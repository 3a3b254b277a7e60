import {StyleSheet} from 'react-native'

import {SPACE} from '@styles/metrics'

export default StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', paddingVertical: SPACE.sm},
  name: {flex: 1},
  nameOnOwnLine: {width: '100%'},
  cell: {flex: 1.1, alignItems: 'flex-end'}
})
