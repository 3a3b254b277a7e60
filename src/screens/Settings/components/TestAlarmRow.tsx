import {ReactElement} from 'react'

import {Dialog} from '@components/Dialog'
import {LinkRow} from '@components/rows/LinkRow'
import {SETTINGS_TEXT} from '@constants/wording/settings'
import {useActions, useStoreValue} from '@store/AppContext'
import {ALARM_TEST_ID} from '@store/sound/createSoundStore'
import {useResolvedSounds} from '@store/sound/useResolvedSounds'

export const TestAlarmRow = (): ReactElement => {
  const {stopPreview, testAlarm} = useActions('sound')
  const isRinging = useStoreValue('sound', state => state.previewId === ALARM_TEST_ID)
  const {alarmSound, song} = useResolvedSounds()

  return (
    <>
      <LinkRow
        icon="alarm"
        label={SETTINGS_TEXT.testAlarm}
        onPress={() => testAlarm({soundId: alarmSound.id, songId: song?.id ?? null})}
      />

      {isRinging && (
        <Dialog
          title={SETTINGS_TEXT.testTitle}
          body={SETTINGS_TEXT.testBody}
          dismissLabel={SETTINGS_TEXT.stopTest}
          onDismiss={stopPreview}
        />
      )}
    </>
  )
}
