import {ReactNode, useCallback, useState} from 'react'
import {View} from 'react-native'

import {StatusBar} from 'expo-status-bar'

import {BigTime} from '@components/BigTime'
import {Page} from '@components/Page'
import {PillButton} from '@components/PillButton'
import {useHardwareBack} from '@components/useHardwareBack'
import {NIGHT_TEXT} from '@constants/wording/night'
import {useStoreValue} from '@store/AppContext'
import {useClockTime} from '@store/device/useClockTime'

import {AlarmLine} from './components/AlarmLine'
import {SaveDialog} from './components/SaveDialog'
import {SensingStatus} from './components/SensingStatus'
import {SoundscapeControls} from './components/SoundscapeControls'
import styles from './index.styled'

export const NightModeScreen = (): ReactNode => {
  const night = useStoreValue('night', state => state.activeNight?.night)
  const time = useClockTime()
  const [isDialogOpen, setIsDialogOpen] = useState(false)
  const openDialog = useCallback(() => setIsDialogOpen(true), [])
  const closeDialog = useCallback(() => setIsDialogOpen(false), [])

  useHardwareBack(isDialogOpen ? closeDialog : openDialog)

  if (!night) return null
  if (isDialogOpen) return <SaveDialog hasAlarm={night.alarm !== null} onDismiss={closeDialog} />

  const footer = (
    <>
      <SoundscapeControls soundscapeId={night.soundscapeId} />

      <PillButton label={NIGHT_TEXT.stop} variant="night" onPress={openDialog} />
    </>
  )

  return (
    <Page backdrop={<View style={styles.backdrop} />} footer={footer}>
      <StatusBar hidden />

      <View style={styles.middle}>
        <View>
          <BigTime time={time} type="clock" tone="ember" weight="light" maxSize={92} />

          <AlarmLine night={night} />
        </View>

        <SensingStatus usesMotion={night.usesMotion} />
      </View>
    </Page>
  )
}
