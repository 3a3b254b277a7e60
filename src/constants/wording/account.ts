import {COMMON_TEXT} from './common'

export const ACCOUNT_TEXT = {
  title: 'Account',
  signIn: 'Sign in',
  createAccount: 'Create account',
  signInDetail: 'Optional, for backup across phones',
  why: 'An account lets your backup and subscription follow you to another phone. Tracking works without one.',
  email: 'E-mail',
  password: 'Password',
  switchTo: {signIn: 'I have an account', createAccount: 'New here? Create an account'},
  forgot: 'Forgot password?',
  resetSent: 'If that address has an account, a link to choose a new password is on its way.',
  enterPassword: 'Enter your password.',
  shortPassword: (length: number): string => `Use at least ${length} characters.`,
  signedIn: 'Signed in',
  signedInAs: 'Signed in as',
  nightsStay: 'Signing out or deleting the account leaves the nights on this phone as they are.',
  signOut: 'Sign out',
  signedOut: 'Signed out',
  delete: 'Delete account',
  deleteBody:
    'This deletes your account and its cloud backup for good. Cancel any subscription in your app store. Enter your password to confirm.',
  deleteConfirm: 'Delete for good',
  deleted: 'Account deleted',
  problems: {
    invalidCredentials: 'The e-mail or the password is wrong.',
    emailTaken: 'That e-mail has an account already. Sign in instead.',
    invalidEmail: 'Enter an e-mail address such as ann@example.com.',
    weakPassword: 'That password is too weak. Choose a longer one.',
    rateLimited: 'Too many tries. Wait a few minutes, or reset your password.',
    disabled: 'This account has been turned off. Send us feedback for help.',
    offline: COMMON_TEXT.noConnection,
    refused: 'The account service refused that. Try again later.'
  }
}

export const FEEDBACK_TEXT = {
  title: 'Send feedback',
  label: 'What should we know?',
  prompt: 'A fault, an idea, a wish',
  note: 'Only this text is sent. Add your e-mail address if you would like a reply.',
  length: (min: number, max: number): string => `Write between ${min} and ${max.toLocaleString('en-US')} characters.`,
  send: 'Send',
  sent: 'Thank you. Your feedback is sent.',
  queued: 'Thank you. It will be sent when there is a connection.'
}
