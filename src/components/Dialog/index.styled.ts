import {StyleSheet} from 'react-native'

import {COLORS} from '@styles/colors'
import {RADII, SPACE} from '@styles/metrics'

export default StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xl,
    paddingVertical: 56,
    backgroundColor: COLORS.scrim
  },
  box: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 350,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: COLORS.line,
    backgroundColor: COLORS.card
  },
  dimBox: {borderColor: COLORS.emberLine, backgroundColor: COLORS.black},
  content: {gap: SPACE.md, padding: SPACE.xl},
  buttons: {gap: SPACE.md, marginTop: SPACE.xs}
})
