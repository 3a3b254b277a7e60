import {ReactElement} from 'react'

import {Callout} from '@components/Callout'
import {Dialog} from '@components/Dialog'
import {PillButtonProps} from '@components/PillButton'
import {COMMON_TEXT} from '@constants/wording/common'
import {HOME_TEXT} from '@constants/wording/home'
import {NightKind} from '@data/models/OpenNight'
import {useActions, useStoreValue} from '@store/AppContext'

import {PendingStart} from '../useNightStart'

const WARNING_ICONS = {
  lowBattery: 'battery-dead',
  noSecondAlarm: 'notifications-off',
  earbuds: 'headset',
  keepOpen: 'phone-portrait'
} as const

interface Props {
  pending: PendingStart
  onRequestStart: (kind: NightKind) => void
  onConfirm: (kind: NightKind) => void
  onDismiss: () => void
}

export const StartDialog = ({
  pending: {kind, lacksMotion, warnings},
  onRequestStart,
  onConfirm,
  onDismiss
}: Props): ReactElement => {
  const {openSettings, request} = useActions('device')
  const canRequestNotifications = useStoreValue('device', state => state.permissions.notifications === 'undetermined')

  const settingsAction: PillButtonProps = {
    label: COMMON_TEXT.openSettings,
    variant: 'outline',
    onPress: () => {
      onDismiss()
      openSettings()
    }
  }

  if (lacksMotion) {
    const alarmOnlyAction = {label: HOME_TEXT.alarmOnly, onPress: () => onRequestStart('alarmOnly')}

    return (
      <Dialog
        title={HOME_TEXT.noMotionTitle}
        body={HOME_TEXT.noMotionBody}
        actions={kind === 'noAlarm' ? [settingsAction] : [alarmOnlyAction, settingsAction]}
        onDismiss={onDismiss}
      />
    )
  }

  const continueAction = {label: HOME_TEXT.goOn, onPress: () => onConfirm(kind)}

  const allowAction: PillButtonProps = {
    label: HOME_TEXT.allowNotifications,
    variant: 'outline',
    onPress: () => request('notifications').then(() => onRequestStart(kind))
  }

  return (
    <Dialog
      title={HOME_TEXT.checksTitle}
      actions={
        warnings.includes('noSecondAlarm')
          ? [continueAction, canRequestNotifications ? allowAction : settingsAction]
          : [continueAction]
      }
      onDismiss={onDismiss}>
      {warnings.map(warning => (
        <Callout key={warning} kind="warning" icon={WARNING_ICONS[warning]} text={HOME_TEXT[warning]} />
      ))}
    </Dialog>
  )
}
