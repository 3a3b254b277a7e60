import {ReactElement, ReactNode} from 'react'

import {useNavigation} from '@react-navigation/native'

import {BackBar} from '@components/BackBar'
import {DoubleTapGuard} from '@components/DoubleTapGuard'
import {Page} from '@components/Page'
import {useAnnouncement} from '@components/useAnnouncement'
import {PULSE_TEXT} from '@constants/wording/pulse'

interface Props {
  footer: ReactNode
  announcement?: string
  children: ReactNode
}

export const PulsePage = ({footer, announcement, children}: Props): ReactElement => {
  const navigation = useNavigation()

  useAnnouncement(announcement)

  return (
    <>
      <Page header={<BackBar title={PULSE_TEXT.title} onBack={navigation.goBack} />} footer={footer}>
        {children}
      </Page>

      <DoubleTapGuard key={announcement} />
    </>
  )
}
