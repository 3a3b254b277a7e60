import {ReactElement, useState} from 'react'

import {useForm} from 'react-hook-form'

import {AppText} from '@components/AppText'
import {BackBar} from '@components/BackBar'
import {Callout} from '@components/Callout'
import {Card} from '@components/Card'
import {Page} from '@components/Page'
import {PillButton} from '@components/PillButton'
import {TextField} from '@components/TextField'
import {presentToast} from '@components/toast/presentToast'
import {useBusy} from '@components/useBusy'
import {useCloseScreen} from '@components/useCloseScreen'
import {ScreenProps} from '@constants/routes'
import {ACCOUNT_TEXT} from '@constants/wording/account'
import {useActions, useStoreValue} from '@store/AppContext'

export const ManageAccountScreen = ({navigation}: ScreenProps<'Account'>): ReactElement => {
  const closeScreen = useCloseScreen()
  const actions = useActions('account')
  const email = useStoreValue('account', state => state.account?.email)
  const form = useForm({defaultValues: {password: ''}})
  const [isConfirming, setIsConfirming] = useState(false)

  const [isSigningOut, signOut] = useBusy(async () => {
    const errorCode = await actions.signOut()

    if (errorCode) presentToast('error', ACCOUNT_TEXT.problems[errorCode])
    else closeScreen(ACCOUNT_TEXT.signedOut)
  })

  const [isDeleting, deleteAccount] = useBusy(
    form.handleSubmit(async ({password}) => {
      const errorCode = await actions.deleteAccount(password)

      if (errorCode) form.setError('password', {message: ACCOUNT_TEXT.problems[errorCode]})
      else closeScreen(ACCOUNT_TEXT.deleted)
    })
  )

  const footer = isConfirming ? (
    <PillButton label={ACCOUNT_TEXT.deleteConfirm} variant="danger" isBusy={isDeleting} onPress={deleteAccount} />
  ) : (
    <>
      <PillButton label={ACCOUNT_TEXT.signOut} variant="outline" isBusy={isSigningOut} onPress={signOut} />

      <PillButton label={ACCOUNT_TEXT.delete} variant="danger" onPress={() => setIsConfirming(true)} />
    </>
  )

  return (
    <Page
      header={<BackBar title={isConfirming ? ACCOUNT_TEXT.delete : ACCOUNT_TEXT.title} onBack={navigation.goBack} />}
      footer={footer}>
      {isConfirming ? (
        <>
          <AppText>{ACCOUNT_TEXT.deleteBody}</AppText>

          <TextField
            control={form.control}
            name="password"
            label={ACCOUNT_TEXT.password}
            rules={{required: ACCOUNT_TEXT.enterPassword}}
            secureTextEntry
            autoComplete="current-password"
            autoCapitalize="none"
          />
        </>
      ) : (
        <Card icon="person-circle" title={ACCOUNT_TEXT.signedInAs}>
          <AppText>{email}</AppText>
        </Card>
      )}

      <Callout kind="hint" text={ACCOUNT_TEXT.nightsStay} />
    </Page>
  )
}
