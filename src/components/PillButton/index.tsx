import {ReactElement} from 'react'
import {ActivityIndicator} from 'react-native'

import {COLORS, Tone} from '@styles/colors'
import {layout} from '@styles/layout'

import {AppText} from '../AppText'
import {Icon, IconName} from '../Icon'
import {Touchable} from '../Touchable'
import styles from './index.styled'

const LABEL_TONES = {
  action: 'onAction',
  dawn: 'onAction',
  bright: 'onAction',
  dark: 'text',
  outline: 'text',
  danger: 'pulse',
  night: 'ember',
  link: 'action'
} satisfies Record<string, Tone>

const LABEL_TYPES = {small: 'body', regular: 'cardTitle', huge: 'heading'} as const

export interface PillButtonProps {
  label: string
  /** Overrides `label` for screen readers. */
  accessibilityLabel?: string
  variant?: keyof typeof LABEL_TONES
  size?: keyof typeof LABEL_TYPES
  icon?: IconName
  isBusy?: boolean
  isDisabled?: boolean
  onPress: () => unknown
}

export const PillButton = (props: PillButtonProps): ReactElement => {
  const {label, accessibilityLabel, variant = 'action', icon, isBusy = false, isDisabled = false, onPress} = props
  const size = props.size ?? (variant === 'link' ? 'small' : 'regular')
  const tone = LABEL_TONES[variant]

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={onPress}
      style={[styles.pill, styles[size], styles[variant]]}>
      {isBusy && <ActivityIndicator color={COLORS[tone]} aria-hidden />}

      {icon && !isBusy && <Icon name={icon} tone={tone} />}

      <AppText
        type={LABEL_TYPES[size]}
        weight={variant === 'link' ? 'regular' : 'bold'}
        tone={tone}
        isCentred
        style={layout.shrink}>
        {label}
      </AppText>
    </Touchable>
  )
}
