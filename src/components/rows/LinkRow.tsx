import {ReactElement} from 'react'
import {ActivityIndicator} from 'react-native'

import {COLORS} from '@styles/colors'

import {Icon} from '../Icon'
import {LockIcon} from '../LockIcon'
import {Touchable} from '../Touchable'
import {RowBody, RowBodyProps} from './RowBody'

interface Props extends Omit<RowBodyProps, 'children'> {
  isLocked?: boolean
  isBusy?: boolean
  isDisabled?: boolean
  onPress: () => unknown
}

export const LinkRow = ({isLocked, isBusy = false, isDisabled, onPress, ...body}: Props): ReactElement => (
  <Touchable aria-busy={isBusy} disabled={isDisabled || isBusy} onPress={onPress}>
    <RowBody {...body}>
      {isBusy && <ActivityIndicator color={COLORS.action} aria-hidden />}

      {!isBusy && (isLocked ? <LockIcon /> : <Icon name="chevron-forward" size={22} tone="quiet" />)}
    </RowBody>
  </Touchable>
)
