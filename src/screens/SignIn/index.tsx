import {ReactElement, useState} from 'react'
import {View} from 'react-native'

import {useForm} from 'react-hook-form'

import {AppText} from '@components/AppText'
import {BackBar} from '@components/BackBar'
import {Callout} from '@components/Callout'
import {Page} from '@components/Page'
import {PillButton} from '@components/PillButton'
import {TextField} from '@components/TextField'
import {useBusy} from '@components/useBusy'
import {useCloseScreen} from '@components/useCloseScreen'
import {ScreenProps} from '@constants/routes'
import {ACCOUNT_TEXT} from '@constants/wording/account'
import {Credentials, isEmail, MIN_PASSWORD_LENGTH} from '@service/account/credentials'
import {AccountErrorCode} from '@service/account/toAccountErrorCode'
import {useActions} from '@store/AppContext'

const SHORT_PASSWORD = ACCOUNT_TEXT.shortPassword(MIN_PASSWORD_LENGTH)

export const SignInScreen = ({navigation}: ScreenProps<'SignIn'>): ReactElement => {
  const closeScreen = useCloseScreen()
  const {authenticate, resetPassword} = useActions('account')
  const form = useForm<Credentials>({defaultValues: {email: '', password: ''}})
  const [isNewAccount, setIsNewAccount] = useState(false)
  const [outcome, setOutcome] = useState<AccountErrorCode | 'resetSent' | null>(null)
  const method = isNewAccount ? 'createAccount' : 'signIn'

  const [isSubmitting, submit] = useBusy(
    form.handleSubmit(async credentials => {
      const errorCode = await authenticate(method, credentials)

      if (errorCode) return setOutcome(errorCode)

      closeScreen(ACCOUNT_TEXT.signedIn)
    })
  )

  const [isResetting, requestReset] = useBusy(async () => {
    if (await form.trigger('email')) setOutcome((await resetPassword(form.getValues('email'))) ?? 'resetSent')
  })

  const validatePassword = (password: string): true | string =>
    isNewAccount
      ? password.length >= MIN_PASSWORD_LENGTH || SHORT_PASSWORD
      : password !== '' || ACCOUNT_TEXT.enterPassword

  const switchForm = (): void => {
    setIsNewAccount(!isNewAccount)
    setOutcome(null)
    form.clearErrors()
  }

  const footer = (
    <>
      {outcome === 'resetSent' && <Callout kind="success" text={ACCOUNT_TEXT.resetSent} />}

      {outcome && outcome !== 'resetSent' && <Callout kind="error" text={ACCOUNT_TEXT.problems[outcome]} />}

      <PillButton label={ACCOUNT_TEXT[method]} isBusy={isSubmitting} onPress={submit} />
    </>
  )

  return (
    <Page header={<BackBar title={ACCOUNT_TEXT[method]} onBack={navigation.goBack} />} footer={footer}>
      <AppText tone="quiet">{ACCOUNT_TEXT.why}</AppText>

      <TextField
        control={form.control}
        name="email"
        label={ACCOUNT_TEXT.email}
        rules={{validate: email => isEmail(email) || ACCOUNT_TEXT.problems.invalidEmail}}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />

      <TextField
        key={method}
        control={form.control}
        name="password"
        label={ACCOUNT_TEXT.password}
        rules={{validate: validatePassword}}
        placeholder={isNewAccount ? SHORT_PASSWORD : undefined}
        secureTextEntry
        autoComplete={isNewAccount ? 'new-password' : 'current-password'}
        autoCapitalize="none"
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />

      <View>
        {!isNewAccount && (
          <PillButton label={ACCOUNT_TEXT.forgot} variant="link" isBusy={isResetting} onPress={requestReset} />
        )}

        <PillButton
          label={ACCOUNT_TEXT.switchTo[isNewAccount ? 'signIn' : 'createAccount']}
          variant="link"
          onPress={switchForm}
        />
      </View>
    </Page>
  )
}
