import {ReactElement, useCallback, useState} from 'react'
import {View} from 'react-native'

import {useNavigation} from '@react-navigation/native'

import {AppText} from '@components/AppText'
import {AsyncContent} from '@components/AsyncContent'
import {Callout} from '@components/Callout'
import {PillButton} from '@components/PillButton'
import {useBusy} from '@components/useBusy'
import {useCloseScreen} from '@components/useCloseScreen'
import {COMMON_TEXT} from '@constants/wording/common'
import {PREMIUM_TEXT} from '@constants/wording/premium'
import {Plan} from '@data/models/Entitlement'
import {Billing} from '@service/billing/Billing'
import {useActions} from '@store/AppContext'
import {CheckoutOutcome} from '@store/premium/createPremiumStore'
import {useAsyncValue} from '@store/useAsyncValue'
import {layout} from '@styles/layout'

import styles from '../index.styled'
import {PlanCard} from './PlanCard'

export const Checkout = ({billing}: {billing: Billing}): ReactElement => {
  const navigation = useNavigation()
  const closeScreen = useCloseScreen()
  const {purchasePlan, restorePurchases} = useActions('premium')
  const offers = useAsyncValue(useCallback(() => billing.getOffers(), [billing]))
  const [plan, setPlan] = useState<Plan>('yearly')
  const [errorCode, setErrorCode] = useState<CheckoutOutcome | null>(null)
  const selectedOffer = offers.value?.find(offer => offer.plan === plan) ?? offers.value?.at(0)
  const visibleError = errorCode ?? (offers.status === 'failed' ? 'offline' : null)

  const [isBusy, checkOut] = useBusy(async (attempt: () => Promise<CheckoutOutcome>) => {
    setErrorCode(null)

    const outcome = await attempt()

    if (outcome !== 'unlocked') return setErrorCode(outcome)

    closeScreen(PREMIUM_TEXT.outcomes.unlocked)
  })

  return (
    <>
      {offers.status !== 'failed' && (
        <AsyncContent loadable={offers} skeletonHeights={[72, 72, 60]}>
          {loaded => (
            <View role="radiogroup" aria-label={PREMIUM_TEXT.plan} style={layout.stack}>
              {loaded.map(offer => (
                <PlanCard
                  key={offer.plan}
                  offer={offer}
                  isSelected={offer === selectedOffer}
                  onPress={() => setPlan(offer.plan)}
                />
              ))}
            </View>
          )}
        </AsyncContent>
      )}

      {visibleError && <Callout kind="error" text={PREMIUM_TEXT.outcomes[visibleError]} />}

      {offers.status === 'failed' && (
        <PillButton label={COMMON_TEXT.tryAgain} variant="outline" onPress={offers.retry} />
      )}

      {selectedOffer && (
        <>
          <PillButton
            label={PREMIUM_TEXT.subscribe}
            variant="dawn"
            isBusy={isBusy}
            onPress={() => checkOut(() => purchasePlan(selectedOffer.plan))}
          />

          <AppText type="caption" tone="quiet" isCentred>
            {PREMIUM_TEXT.terms(selectedOffer.price, selectedOffer.plan)}
          </AppText>
        </>
      )}

      <View style={styles.links}>
        <PillButton
          label={PREMIUM_TEXT.restore}
          variant="link"
          isDisabled={isBusy}
          onPress={() => checkOut(restorePurchases)}
        />

        <PillButton label={PREMIUM_TEXT.privacy} variant="link" onPress={() => navigation.navigate('Privacy')} />
      </View>
    </>
  )
}
