import {ReactElement, useEffect} from 'react'
import {StyleSheet, View} from 'react-native'

import {Controller, useForm} from 'react-hook-form'

import {Callout} from '@components/Callout'
import {TextField} from '@components/TextField'
import {DIARY_TEXT} from '@constants/wording/diary'
import {Diary, NOTE_MAX_LENGTH} from '@data/models/Diary'
import {SPACE} from '@styles/metrics'

import {MoodPicker} from './MoodPicker'
import {TagPicker} from './TagPicker'

interface Props {
  initial: Diary
  isUnsaved: boolean
  /** Called with the whole diary at each change. */
  onChange: (diary: Diary) => void
}

export const DiaryForm = ({initial: {mood, tags, note}, isUnsaved, onChange}: Props): ReactElement => {
  const {control, subscribe} = useForm<Diary>({defaultValues: {mood, tags, note}})

  useEffect(
    () => subscribe({formState: {values: true}, callback: ({values}) => onChange({...values})}),
    [subscribe, onChange]
  )

  return (
    <View style={styles.form}>
      {isUnsaved && <Callout kind="error" text={DIARY_TEXT.unsaved} />}

      <Controller
        control={control}
        name="mood"
        render={({field}) => <MoodPicker value={field.value} onChange={field.onChange} />}
      />

      <Controller
        control={control}
        name="tags"
        render={({field}) => <TagPicker value={field.value} onChange={field.onChange} />}
      />

      <TextField
        control={control}
        name="note"
        label={DIARY_TEXT.note}
        placeholder={DIARY_TEXT.notePrompt}
        maxLength={NOTE_MAX_LENGTH}
        characterLimit={NOTE_MAX_LENGTH}
        multiline
      />
    </View>
  )
}

const styles = StyleSheet.create({form: {gap: SPACE.lg}})
