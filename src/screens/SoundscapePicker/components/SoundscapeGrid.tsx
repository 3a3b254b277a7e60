import {ReactElement} from 'react'
import {View} from 'react-native'

import {Soundscape, SOUNDSCAPES} from '@constants/soundscapes'
import {COMMON_TEXT} from '@constants/wording/common'
import {SOUND_TEXT} from '@constants/wording/sound'
import {useActions, useStoreValue} from '@store/AppContext'
import {usePremiumGate} from '@store/premium/usePremiumGate'
import {COLORS} from '@styles/colors'

import styles from '../index.styled'
import {SoundscapeTile} from './SoundscapeTile'

export const SoundscapeGrid = ({selected}: {selected: Soundscape | null}): ReactElement => {
  const {setPreferences} = useActions('settings')
  const {playSoundscape, previewSoundscape, stopPreview, stopSoundscape} = useActions('sound')
  const isPlaying = useStoreValue('sound', state => state.playing !== null)
  const previewId = useStoreValue('sound', state => state.previewId)
  const {isPremium, requirePremium} = usePremiumGate()

  const clearSelection = (): void => {
    setPreferences({soundscapeId: null})
    stopPreview()
    stopSoundscape()
  }

  const selectSoundscape = (soundscape: Soundscape): void => {
    setPreferences({soundscapeId: soundscape.id})

    if (isPlaying) playSoundscape(soundscape)
    else if (previewId === soundscape.id) stopPreview()
    else previewSoundscape(soundscape)
  }

  return (
    <View role="radiogroup" aria-label={SOUND_TEXT.soundscapeTitle} style={styles.grid}>
      <SoundscapeTile
        name={COMMON_TEXT.none}
        icon="volume-mute"
        tint={COLORS.card}
        isSelected={!selected}
        onPress={clearSelection}
      />

      {SOUNDSCAPES.map(soundscape => (
        <SoundscapeTile
          key={soundscape.id}
          {...soundscape}
          isSelected={soundscape === selected}
          isLocked={soundscape.premium && !isPremium}
          isPreviewing={previewId === soundscape.id}
          onPress={() =>
            soundscape.premium ? requirePremium(() => selectSoundscape(soundscape)) : selectSoundscape(soundscape)
          }
        />
      ))}
    </View>
  )
}
