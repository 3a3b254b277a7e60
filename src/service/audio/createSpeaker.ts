import {Platform} from 'react-native'

import {createAudioPlayer, setAudioModeAsync} from 'expo-audio'

import {Speaker} from './Audio'

const STATUS_INTERVAL_MS = 1000

/** Calls `onHeartbeat` about once a second during playback, also in the background. */
export const createSpeaker = (onHeartbeat?: () => void): Speaker => ({
  // setAudioModeAsync resets omitted fields, so every field is specified.
  setMode: interruptionMode =>
    setAudioModeAsync({
      interruptionMode,
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      allowsRecording: false,
      allowsBackgroundRecording: false,
      shouldRouteThroughEarpiece: false
    }),

  createPlayer: (source, {lockScreenTitle, onStatus} = {}) => {
    const player = createAudioPlayer(source, {updateInterval: STATUS_INTERVAL_MS, keepAudioSessionActive: true})

    const subscription = player.addListener('playbackStatusUpdate', status => {
      onStatus?.({
        isPlaying: status.playing || !player.paused,
        isReady: status.isLoaded && status.duration > 0,
        hasFailed: Boolean(status.error)
      })
      onHeartbeat?.()
    })

    player.loop = true
    if (lockScreenTitle && Platform.OS === 'android') player.setActiveForLockScreen(true, {title: lockScreenTitle})

    return {
      play: () => player.play(),
      getPosition: () => player.currentTime,

      setVolume: volume => {
        player.volume = volume
      },

      release: () => {
        subscription.remove()
        player.pause()
        player.remove()
        player.release()
      }
    }
  }
})
