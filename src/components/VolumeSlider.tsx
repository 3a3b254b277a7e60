import {ReactElement} from 'react'
import {StyleSheet, View} from 'react-native'

import Slider from '@react-native-community/slider'

import {SOUND_TEXT} from '@constants/wording/sound'
import {COLORS} from '@styles/colors'
import {layout} from '@styles/layout'
import {TOUCH_TARGET} from '@styles/metrics'

import {Icon} from './Icon'

interface Props {
  volume: number
  isDim?: boolean
  onChange: (volume: number) => void
}

export const VolumeSlider = ({volume, isDim, onChange}: Props): ReactElement => (
  <View style={layout.row}>
    <Icon name="volume-low" tone={isDim ? 'ember' : 'quiet'} />

    <Slider
      aria-label={SOUND_TEXT.volume}
      aria-valuenow={Math.round(volume * 100)}
      value={volume * 100}
      maximumValue={100}
      step={5}
      tapToSeek
      onValueChange={percent => onChange(percent / 100)}
      minimumTrackTintColor={isDim ? COLORS.ember : COLORS.action}
      maximumTrackTintColor={isDim ? COLORS.emberLine : COLORS.line}
      thumbTintColor={isDim ? COLORS.ember : COLORS.text}
      thumbSize={28}
      style={styles.slider}
    />

    <Icon name="volume-high" tone={isDim ? 'ember' : 'quiet'} />
  </View>
)

const styles = StyleSheet.create({slider: {flex: 1, height: TOUCH_TARGET}})
