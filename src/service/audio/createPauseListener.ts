import {PlayerStatus} from './Audio'

/** Calls `onPause` when the system pauses playback: a call, unplugged headphones or the lock screen controls. */
export const createPauseListener = (onPause: () => void): ((status: PlayerStatus) => void) => {
  let wasPlaying = false

  return ({isPlaying}) => {
    const hasPaused = wasPlaying && !isPlaying

    wasPlaying = isPlaying
    if (hasPaused) onPause()
  }
}
