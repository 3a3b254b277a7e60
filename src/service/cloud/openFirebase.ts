import AsyncStorage from '@react-native-async-storage/async-storage'
import {FirebaseOptions, initializeApp} from 'firebase/app'
import {Auth, getReactNativePersistence, initializeAuth, Persistence} from 'firebase/auth'
import {Functions, getFunctions} from 'firebase/functions'

declare module 'firebase/auth' {
  // The package's React Native build has this function, but its types leave it out.
  export function getReactNativePersistence(storage: typeof AsyncStorage): Persistence
}

export const openFirebase = (options: FirebaseOptions): [Auth, Functions] => {
  const app = initializeApp(options, options.projectId)

  return [initializeAuth(app, {persistence: getReactNativePersistence(AsyncStorage)}), getFunctions(app)]
}
