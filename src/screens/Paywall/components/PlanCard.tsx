import {ReactElement} from 'react'
import {View} from 'react-native'

import {AppText} from '@components/AppText'
import {Icon} from '@components/Icon'
import {Touchable} from '@components/Touchable'
import {PREMIUM_TEXT} from '@constants/wording/premium'
import {Offer} from '@service/billing/Billing'
import {layout} from '@styles/layout'
import {surfaces} from '@styles/surfaces'

import styles from '../index.styled'

interface Props {
  offer: Offer
  isSelected: boolean
  onPress: () => void
}

export const PlanCard = ({offer: {plan, price, pricePerMonth}, isSelected, onPress}: Props): ReactElement => (
  <Touchable
    role="radio"
    aria-checked={isSelected}
    onPress={onPress}
    style={[surfaces.card, styles.plan, isSelected && styles.chosenPlan]}>
    {isSelected ? <Icon name="radio-button-on" tone="dawn" /> : <Icon name="radio-button-off" tone="quiet" />}

    <View style={layout.fill}>
      <AppText weight="bold">{PREMIUM_TEXT.plans[plan]}</AppText>

      <AppText type="caption" tone="quiet">
        {plan === 'yearly' ? PREMIUM_TEXT.perMonth(pricePerMonth) : PREMIUM_TEXT.billedMonthly}
      </AppText>
    </View>

    <AppText weight="bold">{price}</AppText>
  </Touchable>
)
