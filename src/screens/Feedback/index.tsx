import {ReactElement, useEffect} from 'react'

import {useForm} from 'react-hook-form'

import {BackBar} from '@components/BackBar'
import {Callout} from '@components/Callout'
import {Page} from '@components/Page'
import {PillButton} from '@components/PillButton'
import {TextField} from '@components/TextField'
import {presentToast} from '@components/toast/presentToast'
import {useBusy} from '@components/useBusy'
import {useCloseScreen} from '@components/useCloseScreen'
import {ScreenProps} from '@constants/routes'
import {FEEDBACK_TEXT} from '@constants/wording/account'
import {COMMON_TEXT} from '@constants/wording/common'
import {FEEDBACK_LENGTH, isValidFeedbackText} from '@data/models/Feedback'
import {useActions, useStoreValue} from '@store/AppContext'

export const FeedbackScreen = ({navigation}: ScreenProps<'Feedback'>): ReactElement => {
  const closeScreen = useCloseScreen()
  const {setDraft, submit} = useActions('feedback')
  const draft = useStoreValue('feedback', state => state.draft)
  const {control, handleSubmit, subscribe} = useForm({defaultValues: {text: draft}})

  useEffect(
    () => subscribe({formState: {values: true}, callback: ({values}) => setDraft(values.text)}),
    [subscribe, setDraft]
  )

  const [isSending, send] = useBusy(
    handleSubmit(async ({text}) => {
      try {
        closeScreen((await submit(text)) ? FEEDBACK_TEXT.sent : FEEDBACK_TEXT.queued)
      } catch {
        presentToast('error', COMMON_TEXT.saveFailed)
      }
    })
  )

  return (
    <Page
      header={<BackBar title={FEEDBACK_TEXT.title} onBack={navigation.goBack} />}
      footer={<PillButton label={FEEDBACK_TEXT.send} isBusy={isSending} onPress={send} />}>
      <TextField
        control={control}
        name="text"
        label={FEEDBACK_TEXT.label}
        placeholder={FEEDBACK_TEXT.prompt}
        rules={{
          validate: text => isValidFeedbackText(text) || FEEDBACK_TEXT.length(FEEDBACK_LENGTH.min, FEEDBACK_LENGTH.max)
        }}
        characterLimit={FEEDBACK_LENGTH.max}
        multiline
      />

      <Callout kind="hint" text={FEEDBACK_TEXT.note} />
    </Page>
  )
}
