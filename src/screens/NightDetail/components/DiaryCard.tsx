import {ReactElement} from 'react'

import {useNavigation} from '@react-navigation/native'

import {Card} from '@components/Card'
import {DiaryEntry} from '@components/DiaryEntry'
import {PillButton} from '@components/PillButton'
import {DETAIL_TEXT} from '@constants/wording/detail'
import {DIARY_TEXT} from '@constants/wording/diary'
import {Night} from '@data/models/Night'

export const DiaryCard = ({night}: {night: Night}): ReactElement => {
  const navigation = useNavigation()
  const openEditor = (): void => navigation.navigate('EditDiary', {nightId: night.id})

  return (
    <Card
      title={DIARY_TEXT.note}
      aside={
        <PillButton
          label={DETAIL_TEXT.edit}
          accessibilityLabel={DIARY_TEXT.editTitle}
          variant="link"
          onPress={openEditor}
        />
      }>
      <DiaryEntry diary={night} />
    </Card>
  )
}
