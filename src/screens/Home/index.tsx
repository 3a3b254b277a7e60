import {ReactElement} from 'react'

import {AppText} from '@components/AppText'
import {DatedTitle} from '@components/DatedTitle'
import {Page} from '@components/Page'
import {PillButton} from '@components/PillButton'
import {HOME_TEXT} from '@constants/wording/home'
import {readLatestNight} from '@service/history/readNights'
import {useStoreValue} from '@store/AppContext'
import {useRecords} from '@store/history/useRecords'
import {useIsCompactLayout} from '@styles/useIsCompactLayout'

import {LastNightPill} from './components/LastNightPill'
import {NightEndNotice} from './components/NightEndNotice'
import {SoundRows} from './components/SoundRows'
import {StartDialog} from './components/StartDialog'
import {WakeTime} from './components/WakeTime'
import styles from './index.styled'
import {useNightStart} from './useNightStart'

export const HomeScreen = (): ReactElement => {
  const today = useStoreValue('device', state => state.today)
  const latest = useRecords(readLatestNight).value
  const {pending, requestStart, confirmStart, cancelStart, isChecking} = useNightStart()
  const isCompact = useIsCompactLayout()

  const emptyState = latest === null && (
    <AppText type="caption" tone="quiet" style={!isCompact && styles.besideTitle}>
      {HOME_TEXT.empty}
    </AppText>
  )

  const header = (
    <DatedTitle date={today} title={HOME_TEXT.title}>
      {latest && <LastNightPill night={latest} today={today} />}

      {!isCompact && emptyState}
    </DatedTitle>
  )

  const footer = (
    <>
      <AppText type="caption" tone="quiet" isCentred>
        {isCompact ? HOME_TEXT.alarmIsOffShort : HOME_TEXT.alarmIsOff}
      </AppText>

      <PillButton label={HOME_TEXT.start} icon="moon" isBusy={isChecking} onPress={() => requestStart('full')} />
    </>
  )

  return (
    <Page isTab header={header} footer={footer}>
      {isCompact && emptyState}

      <NightEndNotice />

      <WakeTime />

      <SoundRows />

      <PillButton label={HOME_TEXT.startWithoutAlarm} variant="link" onPress={() => requestStart('noAlarm')} />

      {pending && (
        <StartDialog pending={pending} onRequestStart={requestStart} onConfirm={confirmStart} onDismiss={cancelStart} />
      )}
    </Page>
  )
}
