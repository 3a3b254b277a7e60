import {ReactElement} from 'react'

import {AppText} from '@components/AppText'
import {Callout} from '@components/Callout'
import {Card} from '@components/Card'
import {IconName} from '@components/Icon'
import {PillButton} from '@components/PillButton'
import {ONBOARDING_TEXT} from '@constants/wording/onboarding'
import {useActions, useStoreValue} from '@store/AppContext'

interface Props {
  name: keyof typeof ONBOARDING_TEXT.permissions
  icon: IconName
}

export const PermissionCard = ({name, icon}: Props): ReactElement => {
  const {request} = useActions('device')
  const status = useStoreValue('device', state => state.permissions[name] ?? 'undetermined')
  const {title, reason} = ONBOARDING_TEXT.permissions[name]

  return (
    <Card icon={icon} title={title}>
      <AppText tone="quiet">{reason}</AppText>

      {status === 'undetermined' ? (
        <PillButton label={ONBOARDING_TEXT.allow(title)} variant="outline" size="small" onPress={() => request(name)} />
      ) : (
        <Callout kind={status === 'granted' ? 'success' : 'hint'} text={ONBOARDING_TEXT[status]} />
      )}
    </Card>
  )
}
