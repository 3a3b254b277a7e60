import {ReactElement} from 'react'
import {StyleSheet, View} from 'react-native'

import {AppText} from '@components/AppText'
import {Touchable} from '@components/Touchable'
import {DIARY_TEXT} from '@constants/wording/diary'
import {Mood, MOODS} from '@data/models/Diary'
import {layout} from '@styles/layout'

import {MoodFace} from './MoodFace'

interface Props {
  value: Mood | null
  onChange: (mood: Mood | null) => void
}

export const MoodPicker = ({value, onChange}: Props): ReactElement => (
  <View style={layout.stack}>
    <View role="radiogroup" aria-label={DIARY_TEXT.mood} style={styles.faces}>
      {MOODS.map(mood => (
        <Touchable
          key={mood}
          role="radio"
          aria-label={DIARY_TEXT.moods[mood]}
          aria-checked={mood === value}
          onPress={() => onChange(mood === value ? null : mood)}>
          <MoodFace mood={mood} isSelected={mood === value} />
        </Touchable>
      ))}
    </View>

    <AppText tone={value ? 'dawn' : 'quiet'} isCentred>
      {value ? DIARY_TEXT.moods[value] : DIARY_TEXT.noMood}
    </AppText>
  </View>
)

const styles = StyleSheet.create({faces: {flexDirection: 'row', justifyContent: 'space-between'}})
