import {ReactElement} from 'react'
import {View} from 'react-native'

import {AppText} from '@components/AppText'
import {Heading} from '@components/Heading'
import {Icon} from '@components/Icon'
import {OutlinePill} from '@components/OutlinePill'
import {TAG_ICONS} from '@components/tagIcons'
import {DIARY_TEXT} from '@constants/wording/diary'
import {Tag, TAGS} from '@data/models/Diary'
import {layout} from '@styles/layout'

interface Props {
  value: Tag[]
  onChange: (tags: Tag[]) => void
}

export const TagPicker = ({value, onChange}: Props): ReactElement => {
  const toggleTag = (toggled: Tag): void => onChange(TAGS.filter(tag => value.includes(tag) !== (tag === toggled)))

  return (
    <View style={layout.stack}>
      <Heading>{DIARY_TEXT.tagsTitle}</Heading>

      <View style={layout.wrap}>
        {TAGS.map(tag => (
          <OutlinePill key={tag} role="checkbox" aria-checked={value.includes(tag)} onPress={() => toggleTag(tag)}>
            {value.includes(tag) ? <Icon name="checkmark" /> : <Icon name={TAG_ICONS[tag]} tone="quiet" />}

            <AppText>{DIARY_TEXT.tags[tag]}</AppText>
          </OutlinePill>
        ))}
      </View>
    </View>
  )
}
