import {ReactElement} from 'react'
import {StyleSheet, View} from 'react-native'

import {LinearGradient} from 'expo-linear-gradient'

import {AppText} from '@components/AppText'
import {BigTime} from '@components/BigTime'
import {Heading} from '@components/Heading'
import {Icon} from '@components/Icon'
import {Page} from '@components/Page'
import {PillButton} from '@components/PillButton'
import {useAnnouncement} from '@components/useAnnouncement'
import {useHardwareBack} from '@components/useHardwareBack'
import {DAY_MIN} from '@constants/time'
import {NIGHT_TEXT} from '@constants/wording/night'
import {useActions, useStoreValue} from '@store/AppContext'
import {useClockTime} from '@store/device/useClockTime'
import {COLORS} from '@styles/colors'
import {layout} from '@styles/layout'
import {getMinuteOfDay} from '@utility/wallClock'

import styles from './index.styled'

const SUNRISE = (
  <LinearGradient
    colors={[COLORS.page, COLORS.twilight, COLORS.rose, COLORS.dawn]}
    locations={[0, 0.42, 0.76, 1]}
    style={StyleSheet.absoluteFill}
  />
)

export const RingingScreen = (): ReactElement => {
  const {endNight, snoozeAlarm} = useActions('night')
  const phase = useStoreValue('night', state => state.activeNight?.night.phase)
  const isMorning = useStoreValue('device', ({now, timeZone}) => getMinuteOfDay(now, timeZone) < DAY_MIN / 2)
  const greeting = isMorning ? NIGHT_TEXT.morningGreeting : NIGHT_TEXT.dayGreeting

  useAnnouncement(greeting)
  useHardwareBack()

  const footer = (
    <View style={styles.buttons}>
      <PillButton label={NIGHT_TEXT.snooze} variant="dark" size="huge" onPress={snoozeAlarm} />

      <PillButton label={NIGHT_TEXT.stop} variant="bright" size="huge" onPress={() => endNight('saved')} />
    </View>
  )

  return (
    <Page backdrop={SUNRISE} footer={footer}>
      <View style={layout.hero}>
        <Icon name="sunny" size={88} tone="dawn" />

        <Heading type="title" isCentred>
          {greeting}
        </Heading>

        <BigTime time={useClockTime()} type="clock" maxSize={88} />

        <AppText type="lead" isCentred>
          {phase?.name === 'ringing' && NIGHT_TEXT.causes[phase.cause]}
        </AppText>
      </View>
    </Page>
  )
}
