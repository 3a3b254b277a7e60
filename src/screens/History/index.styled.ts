import {StyleSheet} from 'react-native'

import {SPACE, TOUCH_TARGET} from '@styles/metrics'

export default StyleSheet.create({
  lastRow: {marginBottom: -SPACE.lg},
  calendar: {flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACE.md + 2},
  calendarCell: {width: '14.28%', padding: 2},
  calendarDay: {minHeight: TOUCH_TARGET - 4, alignItems: 'center', justifyContent: 'center', borderRadius: 10},
  legend: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md},
  legendSwatch: {width: 14, height: 14, borderRadius: 4, marginRight: -SPACE.xs}
})
