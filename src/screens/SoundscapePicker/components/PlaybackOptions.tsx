import {ReactElement} from 'react'
import {View} from 'react-native'

import {Callout} from '@components/Callout'
import {Heading} from '@components/Heading'
import {SegmentedPicker} from '@components/SegmentedPicker'
import {VolumeSlider} from '@components/VolumeSlider'
import {COMMON_TEXT} from '@constants/wording/common'
import {SOUND_TEXT} from '@constants/wording/sound'
import {FADE_OUTS, FadeOut} from '@data/models/Settings'
import {useActions, useStoreValue} from '@store/AppContext'
import {isSnoreDetectionOn} from '@store/settings/isSnoreDetectionOn'
import {layout} from '@styles/layout'

const FADE_OPTIONS = FADE_OUTS.map(value => ({value, label: value ? `${value} min` : COMMON_TEXT.off}))

export const PlaybackOptions = ({hasSoundscape}: {hasSoundscape: boolean}): ReactElement => {
  const {setPreferences} = useActions('settings')
  const {playSoundscape} = useActions('sound')
  const settings = useStoreValue('settings', state => state.settings)
  const playing = useStoreValue('sound', state => state.playing)
  const microphone = useStoreValue('device', state => state.permissions.microphone)
  const {fadeOutMin, volume} = settings

  const setFadeOut = (next: FadeOut): void => {
    setPreferences({fadeOutMin: next})
    if (playing) playSoundscape(playing.soundscape)
  }

  return (
    <View style={layout.stack}>
      <Heading>{SOUND_TEXT.fadeOut}</Heading>

      <SegmentedPicker label={SOUND_TEXT.fadeOut} options={FADE_OPTIONS} value={fadeOutMin} onChange={setFadeOut} />

      {isSnoreDetectionOn(settings, microphone) && hasSoundscape && fadeOutMin === null && (
        <Callout kind="hint" text={SOUND_TEXT.noTimeToListen} />
      )}

      <Heading>{SOUND_TEXT.volume}</Heading>

      <VolumeSlider volume={volume} onChange={next => setPreferences({volume: next})} />
    </View>
  )
}
