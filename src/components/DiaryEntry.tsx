import {ReactElement} from 'react'
import {View} from 'react-native'

import {DIARY_TEXT} from '@constants/wording/diary'
import {Diary} from '@data/models/Diary'

import {AppText} from './AppText'

export const DiaryEntry = ({diary: {note, tags}}: {diary: Diary}): ReactElement => {
  const hasNote = note.trim() !== ''
  const tagLine = tags.map(tag => DIARY_TEXT.tags[tag]).join(' · ')

  return (
    <View>
      {hasNote && <AppText>{note.trim()}</AppText>}

      {(tagLine !== '' || !hasNote) && (
        <AppText type="caption" tone="quiet">
          {tagLine || DIARY_TEXT.empty}
        </AppText>
      )}
    </View>
  )
}
