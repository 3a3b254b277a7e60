import {FirebaseError} from 'firebase/app'
import {
  Auth,
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut
} from 'firebase/auth'
import {Functions, httpsCallable} from 'firebase/functions'

import {Cloud} from './Cloud'
import {Network} from '../device/Device'

const CALL_TIMEOUT_MS = 60_000

export const createCloud = (auth: Auth, functions: Functions, network: Pick<Network, 'isOnline'>): Cloud => {
  // Fail fast when the device reports no connection, since the request could otherwise hang.
  const sendIfOnline = async <Result>(request: () => Promise<Result>): Promise<Result> => {
    if (!(await network.isOnline()))
      throw new FirebaseError('auth/network-request-failed', 'The device has no network connection')

    return request()
  }

  return {
    watchAccount: onChange =>
      onAuthStateChanged(auth, user => onChange(user && {userId: user.uid, email: user.email ?? ''})),
    createAccount: (email, password) => sendIfOnline(() => createUserWithEmailAndPassword(auth, email, password)),
    signIn: (email, password) => sendIfOnline(() => signInWithEmailAndPassword(auth, email, password)),
    sendPasswordReset: email => sendIfOnline(() => sendPasswordResetEmail(auth, email)),
    signOut: () => signOut(auth),

    call: <Result>(name: string, data: object = {}) =>
      sendIfOnline(
        async () => (await httpsCallable<object, Result>(functions, name, {timeout: CALL_TIMEOUT_MS})(data)).data
      )
  }
}
