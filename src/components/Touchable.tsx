import {createContext, ReactElement, useContext} from 'react'
import {Pressable, PressableProps, StyleProp, StyleSheet, ViewStyle} from 'react-native'

/** Provides the haptic feedback for a press. */
export const PressFeedbackContext = createContext<(() => void) | null>(null)

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>
  onPress: () => unknown
}

export const Touchable = ({style, onPress, disabled, ...rest}: Props): ReactElement => {
  const giveFeedback = useContext(PressFeedbackContext)

  const handlePress = (): void => {
    giveFeedback?.()
    onPress()
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      style={({pressed}) => [style, pressed && styles.pressed, disabled && !rest['aria-busy'] && styles.disabled]}
      {...rest}
    />
  )
}

const styles = StyleSheet.create({pressed: {opacity: 0.65}, disabled: {opacity: 0.45}})
