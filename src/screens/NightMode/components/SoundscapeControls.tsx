import {ReactNode} from 'react'
import {View} from 'react-native'

import {findSoundscape} from '@analysis/premium/resolveSounds'
import {AppText} from '@components/AppText'
import {Icon} from '@components/Icon'
import {IconButton} from '@components/IconButton'
import {VolumeSlider} from '@components/VolumeSlider'
import {SOUND_TEXT} from '@constants/wording/sound'
import {useActions, useStoreValue} from '@store/AppContext'
import {usePlayingStatus} from '@store/sound/usePlayingStatus'
import {layout} from '@styles/layout'

import styles from '../index.styled'

export const SoundscapeControls = ({soundscapeId}: {soundscapeId: string | null}): ReactNode => {
  const {playSoundscape, stopSoundscape} = useActions('sound')
  const {setPreferences} = useActions('settings')
  const volume = useStoreValue('settings', state => state.settings.volume)
  const status = usePlayingStatus()
  const soundscape = findSoundscape(soundscapeId)

  if (!soundscape) return null

  return (
    <View style={styles.soundscape}>
      <View style={layout.row}>
        <Icon name={soundscape.icon} tone="ember" />

        <View style={layout.fill}>
          <AppText tone="ember">{soundscape.name}</AppText>

          <AppText type="caption" tone="ember">
            {status ?? SOUND_TEXT.silent}
          </AppText>
        </View>

        <IconButton
          icon={status ? 'pause-circle-outline' : 'play-circle-outline'}
          label={(status ? SOUND_TEXT.pause : SOUND_TEXT.play)(soundscape.name)}
          tone="ember"
          size={44}
          onPress={status ? stopSoundscape : () => playSoundscape(soundscape)}
        />
      </View>

      {status && <VolumeSlider isDim volume={volume} onChange={next => setPreferences({volume: next})} />}
    </View>
  )
}
