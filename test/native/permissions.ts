import {createState} from './createState'

export const permissionState = createState(() => ({
  microphone: 'undetermined',
  notifications: 'undetermined',
  camera: 'undetermined',
  /** The user's response to a system prompt. */
  promptResponse: 'granted'
}))

export const getPermission = async name => {
  const status = permissionState[name]

  return {status, granted: status === 'granted', canAskAgain: status !== 'denied'}
}

export const requestPermission = name => {
  if (permissionState[name] === 'undetermined') permissionState[name] = permissionState.promptResponse

  return getPermission(name)
}
