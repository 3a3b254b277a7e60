import {ComponentProps, ReactElement} from 'react'

import Ionicons from '@expo/vector-icons/Ionicons'

import {COLORS, Tone} from '@styles/colors'

export type IconName = ComponentProps<typeof Ionicons>['name']

interface Props {
  name: IconName
  size?: number
  tone?: Tone
}

export const Icon = ({name, size = 24, tone = 'action'}: Props): ReactElement => (
  <Ionicons name={name} size={size} color={COLORS[tone]} aria-hidden />
)
