import {ReactElement} from 'react'
import {StyleSheet} from 'react-native'

import {COLORS, Tone} from '@styles/colors'
import {layout} from '@styles/layout'
import {RADII, TOUCH_TARGET} from '@styles/metrics'

import {Icon, IconName} from './Icon'
import {Touchable} from './Touchable'

interface Props {
  icon: IconName
  label: string
  tone?: Tone
  size?: number
  isFilled?: boolean
  isDisabled?: boolean
  onPress: () => unknown
}

export const IconButton = (props: Props): ReactElement => {
  const {icon, label, tone = 'text', size = 26, isFilled, isDisabled, onPress} = props

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[layout.centre, styles.round, isFilled && styles.filled]}>
      <Icon name={icon} size={size} tone={tone} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  round: {width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: RADII.pill},
  filled: {backgroundColor: COLORS.line}
})
