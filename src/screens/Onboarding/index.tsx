import {ReactElement, useState} from 'react'
import {View} from 'react-native'

import {AppText} from '@components/AppText'
import {Heading} from '@components/Heading'
import {IconButton} from '@components/IconButton'
import {Page} from '@components/Page'
import {PillButton} from '@components/PillButton'
import {useAnnouncement} from '@components/useAnnouncement'
import {COMMON_TEXT} from '@constants/wording/common'
import {ONBOARDING_TEXT} from '@constants/wording/onboarding'
import {useActions} from '@store/AppContext'
import {layout} from '@styles/layout'

import {BedtimePicture} from './components/BedtimePicture'
import {PermissionCard} from './components/PermissionCard'
import styles from './index.styled'

const STEP_COUNT = ONBOARDING_TEXT.panels.length + 1

export const OnboardingScreen = (): ReactElement => {
  const {setFields} = useActions('settings')
  const [step, setStep] = useState(0)
  const panel = ONBOARDING_TEXT.panels.at(step)

  useAnnouncement(panel?.title ?? ONBOARDING_TEXT.permissionsTitle)

  const header = (
    <View style={styles.header}>
      {step > 0 && <IconButton icon="chevron-back" label={COMMON_TEXT.back} onPress={() => setStep(step - 1)} />}
    </View>
  )

  const footer = (
    <>
      <View accessible role="img" aria-label={ONBOARDING_TEXT.step(step + 1, STEP_COUNT)} style={styles.dots}>
        {Array.from({length: STEP_COUNT}, (_, dot) => (
          <View key={dot} style={[styles.dot, dot === step && styles.currentDot]} />
        ))}
      </View>

      <PillButton
        label={panel ? ONBOARDING_TEXT.next : ONBOARDING_TEXT.finish}
        onPress={() => (panel ? setStep(step + 1) : setFields({hasOnboarded: true}))}
      />
    </>
  )

  return (
    <Page header={header} footer={footer}>
      {panel ? (
        <View style={layout.hero}>
          <BedtimePicture scene={panel.picture} />

          <Heading type="title" isCentred>
            {panel.title}
          </Heading>

          <AppText type="lead" tone="quiet" isCentred>
            {panel.body}
          </AppText>
        </View>
      ) : (
        <>
          <Heading type="title">{ONBOARDING_TEXT.permissionsTitle}</Heading>

          <PermissionCard name="motion" icon="pulse" />

          <PermissionCard name="notifications" icon="notifications" />

          <PermissionCard name="microphone" icon="mic" />

          <AppText type="caption" tone="quiet">
            {ONBOARDING_TEXT.permissionsBody}
          </AppText>
        </>
      )}
    </Page>
  )
}
