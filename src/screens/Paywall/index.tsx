import {ReactElement} from 'react'
import {View} from 'react-native'

import {LinearGradient} from 'expo-linear-gradient'

import {AppText} from '@components/AppText'
import {Callout} from '@components/Callout'
import {Heading} from '@components/Heading'
import {Icon} from '@components/Icon'
import {IconButton} from '@components/IconButton'
import {Page} from '@components/Page'
import {ScreenProps} from '@constants/routes'
import {COMMON_TEXT} from '@constants/wording/common'
import {PREMIUM_TEXT} from '@constants/wording/premium'
import {useServices} from '@store/AppContext'
import {COLORS} from '@styles/colors'
import {layout} from '@styles/layout'

import {Checkout} from './components/Checkout'
import styles from './index.styled'

const BENEFITS = [
  ['graphs', 'bar-chart'],
  ['compare', 'git-compare'],
  ['backup', 'cloud-done'],
  ['sounds', 'rainy'],
  ['song', 'musical-notes']
] as const

export const PaywallScreen = ({navigation}: ScreenProps<'Paywall'>): ReactElement => {
  const {billing} = useServices()

  const header = (
    <View style={layout.spread}>
      <Icon name="sparkles" size={44} tone="dawn" />

      <IconButton icon="close" label={COMMON_TEXT.close} size={30} onPress={navigation.goBack} />
    </View>
  )

  return (
    <Page header={header} backdrop={<LinearGradient colors={[COLORS.twilight, COLORS.page]} style={styles.glow} />}>
      <Heading type="title">{PREMIUM_TEXT.title}</Heading>

      <AppText tone="quiet">{PREMIUM_TEXT.name}</AppText>

      {BENEFITS.map(([benefit, icon]) => (
        <View key={benefit} style={styles.benefit}>
          <Icon name={icon} tone="dawn" />

          <AppText style={layout.fill}>{PREMIUM_TEXT.benefits[benefit]}</AppText>
        </View>
      ))}

      <View style={styles.checkout}>
        {billing ? <Checkout billing={billing} /> : <Callout kind="warning" text={PREMIUM_TEXT.unavailable} />}
      </View>
    </Page>
  )
}
