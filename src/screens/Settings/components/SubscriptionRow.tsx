import {ReactElement} from 'react'

import {useNavigation} from '@react-navigation/native'

import {LinkRow} from '@components/rows/LinkRow'
import {RowBody, RowBodyProps} from '@components/rows/RowBody'
import {PREMIUM_TEXT} from '@constants/wording/premium'
import {SETTINGS_TEXT} from '@constants/wording/settings'
import {useStoreValue} from '@store/AppContext'
import {formatIsoDate} from '@utility/dateFormats'
import {getLocalDate} from '@utility/wallClock'

export const SubscriptionRow = (): ReactElement => {
  const navigation = useNavigation()
  const {access, entitlement} = useStoreValue('premium', state => state)
  const timeZone = useStoreValue('device', state => state.timeZone)
  const {plan, expiresAt, premium} = entitlement ?? {}
  const row: RowBodyProps = {
    icon: 'sparkles',
    iconTone: 'dawn',
    label: SETTINGS_TEXT.subscription,
    value: SETTINGS_TEXT.access[access]
  }

  if (access !== 'premium') {
    const unconfirmed = premium && {value: undefined, detail: SETTINGS_TEXT.unconfirmed}

    return <LinkRow {...row} {...unconfirmed} onPress={() => navigation.navigate('Paywall')} />
  }

  const until = expiresAt && formatIsoDate(getLocalDate(Date.parse(expiresAt), timeZone), 'withYear')

  return (
    <RowBody
      {...row}
      valueTone="dawn"
      detail={plan && until ? SETTINGS_TEXT.paidUntil(PREMIUM_TEXT.plans[plan], until) : undefined}
    />
  )
}
