import {ReactElement, useCallback} from 'react'

import {AsyncContent} from '@components/AsyncContent'
import {BackBar} from '@components/BackBar'
import {DatedTitle} from '@components/DatedTitle'
import {Page} from '@components/Page'
import {PillButton} from '@components/PillButton'
import {ScreenProps} from '@constants/routes'
import {COMMON_TEXT} from '@constants/wording/common'
import {DIARY_TEXT} from '@constants/wording/diary'
import {Diary} from '@data/models/Diary'
import {useActions, useStoreValue} from '@store/AppContext'
import {useNight} from '@store/history/useNight'

import {DiaryForm} from './components/DiaryForm'

const hasAnswer = ({mood, tags, note}: Diary): boolean => mood !== null || tags.length > 0 || note.trim() !== ''

/** The Morning prompt, and the same form for editing later. Answers are saved as they are entered. */
export const DiaryScreen = ({navigation, route}: ScreenProps<'Morning' | 'EditDiary'>): ReactElement => {
  const {nightId} = route.params
  const isMorning = route.name === 'Morning'
  const {saveDiary} = useActions('history')
  const today = useStoreValue('device', state => state.today)
  const isUnsaved = useStoreValue('history', state => state.hasUnsavedDiary)
  const night = useNight(nightId)
  const handleChange = useCallback((diary: Diary) => void saveDiary(nightId, diary), [saveDiary, nightId])

  const header = isMorning ? (
    <DatedTitle date={today} title={DIARY_TEXT.morningTitle} />
  ) : (
    <BackBar title={DIARY_TEXT.editTitle} onBack={navigation.goBack} />
  )

  const footer = isMorning ? (
    <>
      <PillButton
        label={DIARY_TEXT.measurePulse}
        icon="heart"
        onPress={() => navigation.navigate('PulseCheck', {nightId, isFromMorning: true})}
      />

      <PillButton
        label={night.value && hasAnswer(night.value) ? COMMON_TEXT.done : DIARY_TEXT.skip}
        variant="outline"
        onPress={() => navigation.replace('NightDetail', {nightId})}
      />
    </>
  ) : (
    <PillButton label={COMMON_TEXT.done} onPress={navigation.goBack} />
  )

  return (
    <Page header={header} footer={footer}>
      <AsyncContent loadable={night} skeletonHeights={[90, 140, 190]}>
        {stored => stored && <DiaryForm initial={stored} isUnsaved={isUnsaved} onChange={handleChange} />}
      </AsyncContent>
    </Page>
  )
}
