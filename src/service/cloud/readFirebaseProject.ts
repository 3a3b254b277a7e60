import {FirebaseOptions} from 'firebase/app'

/** Reads the Firebase project from the build environment. With null, the app runs offline. */
export const readFirebaseProject = (): FirebaseOptions | null => {
  const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID
  const apiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY

  return projectId && apiKey ? {projectId, apiKey} : null
}
