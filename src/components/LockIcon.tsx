import {ReactElement} from 'react'
import {View} from 'react-native'

import {COMMON_TEXT} from '@constants/wording/common'

import {Icon} from './Icon'

export const LockIcon = ({size = 20}: {size?: number}): ReactElement => (
  <View role="img" aria-label={COMMON_TEXT.premium}>
    <Icon name="lock-closed" size={size} tone="dawn" />
  </View>
)
