import {createAccount, fillCredentials, PASSWORD, signIn} from './support/account'
import {expect, test} from './support/test'

let email

test.beforeEach(async ({app}) => {
  await app.launch({history: {days: 2}})
  email = await createAccount(app)
})

test('sign-in survives a restart', async ({app, page}) => {
  await page.reload()
  await app.openTab('Settings')
  await app.expectText(email)
})

test('an address with spaces and capitals signs in', async ({app}) => {
  await app.tap(/^Account/, 'Sign out')
  await signIn(app, ` ${email.toUpperCase()} `)
  await app.expectText(email)
})

test('a wrong password gets a plain error', async ({app}) => {
  await app.tap(/^Account/, 'Sign out', /^Sign in/)
  await fillCredentials(app, email, 'wrong-password')
  await app.tap('Sign in')
  await app.expectText('The e-mail or the password is wrong.')
})

test('a forgotten password sends a reset link', async ({app, request}) => {
  await app.tap(/^Account/, 'Sign out', /^Sign in/)
  await fillCredentials(app, email, '')
  await app.tap('Forgot password?')
  await app.expectText('a link to choose a new password')

  const response = await request.get('http://127.0.0.1:9099/emulator/v1/projects/demo-lullwake/oobCodes')

  expect((await response.json()).oobCodes).toContainEqual(
    expect.objectContaining({email, requestType: 'PASSWORD_RESET'})
  )
})

test('deleting the account leaves the nights on the phone', async ({app, page}) => {
  await app.tap(/^Account/, 'Delete account')
  await page.getByLabel('Password').fill(PASSWORD)
  await app.tap('Delete for good')
  await expect(app.getButton(/^Sign in/)).toBeVisible()
  expect(await app.readRecords('nights')).toHaveLength(2)
})
