import {ComponentProps, ReactElement} from 'react'
import {StyleSheet} from 'react-native'

import {COLORS} from '@styles/colors'
import {layout} from '@styles/layout'
import {RADII, SPACE, TOUCH_TARGET} from '@styles/metrics'

import {Touchable} from './Touchable'

export const OutlinePill = ({style, ...rest}: ComponentProps<typeof Touchable>): ReactElement => (
  <Touchable style={[layout.row, styles.pill, rest['aria-checked'] === true && styles.checked, style]} {...rest} />
)

const styles = StyleSheet.create({
  pill: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.md,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: COLORS.line
  },
  checked: {borderColor: COLORS.action, backgroundColor: COLORS.actionWash}
})
