import {ReactElement, useEffect} from 'react'
import {View} from 'react-native'

import {StatusBar} from 'expo-status-bar'

import {DialogPanel} from '@components/Dialog/DialogPanel'
import {useAnnouncement} from '@components/useAnnouncement'
import {MINUTE_MS} from '@constants/time'
import {COMMON_TEXT} from '@constants/wording/common'
import {NIGHT_TEXT} from '@constants/wording/night'
import {useActions} from '@store/AppContext'

import styles from '../index.styled'

interface Props {
  hasAlarm: boolean
  onDismiss: () => void
}

/** Not a native Modal, which could stay in front of the ringing view. */
export const SaveDialog = ({hasAlarm, onDismiss}: Props): ReactElement => {
  const {endNight} = useActions('night')

  useAnnouncement(NIGHT_TEXT.saveTitle)

  // Dismiss after a timeout, so that two accidental touches hours apart cannot end the night.
  useEffect(() => {
    const timeout = setTimeout(onDismiss, MINUTE_MS)

    return () => clearTimeout(timeout)
  }, [onDismiss])

  return (
    <View role="dialog" aria-label={NIGHT_TEXT.saveTitle} style={styles.backdrop}>
      <StatusBar hidden />

      <DialogPanel
        isDim
        title={NIGHT_TEXT.saveTitle}
        body={hasAlarm ? NIGHT_TEXT.saveBodyWithAlarm : NIGHT_TEXT.saveBody}
        actions={[
          {label: COMMON_TEXT.save, icon: 'checkmark', onPress: () => endNight('saved')},
          {label: NIGHT_TEXT.discard, icon: 'trash-outline', onPress: () => endNight('discarded')}
        ]}
        dismissLabel={NIGHT_TEXT.keepTracking}
        onDismiss={onDismiss}
      />
    </View>
  )
}
