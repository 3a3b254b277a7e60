import {randomUUID} from 'node:crypto'

import {AppDriver} from './AppDriver'

export const PASSWORD = 'a-long-password'

export const fillCredentials = async ({page}: AppDriver, email: string, password = PASSWORD) => {
  await page.getByRole('textbox', {name: 'E-mail'}).fill(email)
  await page.getByLabel('Password', {exact: true}).fill(password)
}

export const createAccount = async (app: AppDriver) => {
  const email = `ann.${randomUUID().slice(0, 8)}@example.com`

  await app.openTab('Settings')
  await app.tap(/^Sign in/, 'New here? Create an account')
  await fillCredentials(app, email)
  await app.tap('Create account')
  await app.expectText(email)

  return email
}

export const signIn = async (app: AppDriver, email: string) => {
  await app.openTab('Settings')
  await app.tap(/^Sign in/)
  await fillCredentials(app, email)
  await app.tap('Sign in')
  await app.getButton(/^Account/).waitFor()
}
