import {ReactElement} from 'react'

import {AppText} from '@components/AppText'
import {BackBar} from '@components/BackBar'
import {Page} from '@components/Page'
import {PillButton} from '@components/PillButton'
import {ScreenProps} from '@constants/routes'
import {SOUND_TEXT} from '@constants/wording/sound'
import {useActions} from '@store/AppContext'
import {usePlayingStatus} from '@store/sound/usePlayingStatus'
import {useResolvedSounds} from '@store/sound/useResolvedSounds'
import {useStopPreviewOnLeave} from '@store/sound/useStopPreviewOnLeave'

import {PlaybackOptions} from './components/PlaybackOptions'
import {SoundscapeGrid} from './components/SoundscapeGrid'

export const SoundscapePickerScreen = ({navigation}: ScreenProps<'SoundscapePicker'>): ReactElement => {
  const {playSoundscape, stopSoundscape} = useActions('sound')
  const {soundscape} = useResolvedSounds()
  const status = usePlayingStatus()

  useStopPreviewOnLeave()

  const footer = status ? (
    <>
      <AppText type="caption" tone="quiet" isCentred>
        {status}
      </AppText>

      <PillButton label={SOUND_TEXT.stopPlaying} icon="stop" variant="outline" onPress={stopSoundscape} />
    </>
  ) : (
    soundscape && <PillButton label={SOUND_TEXT.playNow} icon="play" onPress={() => playSoundscape(soundscape)} />
  )

  return (
    <Page header={<BackBar title={SOUND_TEXT.soundscapeTitle} onBack={navigation.goBack} />} footer={footer}>
      <SoundscapeGrid selected={soundscape} />

      <PlaybackOptions hasSoundscape={soundscape !== null} />
    </Page>
  )
}
