import {StyleSheet} from 'react-native'

import {COLORS} from '@styles/colors'
import {SPACE} from '@styles/metrics'

export default StyleSheet.create({
  glow: {...StyleSheet.absoluteFill, bottom: '55%'},
  benefit: {flexDirection: 'row', alignItems: 'center', gap: SPACE.md},
  checkout: {flexGrow: 1, justifyContent: 'flex-end', gap: SPACE.md, marginTop: SPACE.sm},
  plan: {flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.md, borderWidth: 2},
  chosenPlan: {borderColor: COLORS.dawn},
  links: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly', marginVertical: -SPACE.sm}
})
