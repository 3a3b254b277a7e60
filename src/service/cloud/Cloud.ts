import {Cancel} from '@utility/Cancel'

export interface Account {
  userId: string
  email: string
}

/** The subset of Firebase that the app uses. Calls reject with Firebase's error codes. */
export interface Cloud {
  watchAccount: (onChange: (account: Account | null) => void) => Cancel
  createAccount: (email: string, password: string) => Promise<unknown>
  signIn: (email: string, password: string) => Promise<unknown>
  sendPasswordReset: (email: string) => Promise<unknown>
  signOut: () => Promise<unknown>
  /** Calls a Cloud Function, with the signed-in user's ID token if there is one. */
  call: <Result>(name: string, data?: object) => Promise<Result>
}
