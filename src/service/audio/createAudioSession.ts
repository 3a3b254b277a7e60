import {Cancel} from '@utility/Cancel'
import {createQueue} from '@utility/createQueue'
import {ignoreErrors} from '@utility/ignoreErrors'

import {runWithTimeout} from '../clock/timers'
import {Services} from '../Services'
import {addMicrophoneWatchdog} from './addMicrophoneWatchdog'
import {InterruptionMode, SampleListener} from './Audio'
import {startKeepAliveAudio} from './startKeepAliveAudio'

/** In descending priority. Only one channel plays at a time. */
const CHANNELS = ['alarm', 'preview', 'soundscape'] as const

const STEP_TIMEOUT_MS = 1000

interface PlaybackContext {
  /** True if the keep-alive player already owns the lock screen controls. */
  isKeptAlive: boolean
  /** Reapplies the audio mode as mixable, which iOS accepts from the background. */
  resetMode: () => Promise<void>
}

/** Starts playback. Called once the audio session is configured. */
export type Playback = (context: PlaybackContext) => Cancel

export interface AudioSession {
  setPlayback: (channel: (typeof CHANNELS)[number], playback: Playback | null) => void
  /** While set, keeps the session alive, and records whenever no channel plays and the app is in the foreground. */
  setNight: (night: {onSamples: SampleListener | null} | null) => void
}

/** Sole owner of the audio session. It stops the microphone and sets the audio mode before any playback. */
export const createAudioSession = (services: Services): AudioSession => {
  const {appState, clock, speaker} = services
  const microphone = addMicrophoneWatchdog(services.microphone, clock)
  const enqueue = createQueue()
  const playbacks: Partial<Record<(typeof CHANNELS)[number], Playback | null>> = {}
  let night: {onSamples: SampleListener | null} | null = null
  let active: {playback: Playback; stop?: Cancel} | null = null
  let listener: SampleListener | null = null
  let stopKeepAlive: Cancel | undefined

  // A step that rejects or hangs must not block the alarm.
  const runStep = (task: () => Promise<void>): Promise<void> => runWithTimeout(clock, STEP_TIMEOUT_MS, task)
  const setMode = (interruptionMode: InterruptionMode): Promise<void> =>
    runStep(() => speaker.setMode(interruptionMode))

  const resetMode = (): Promise<void> => setMode('duckOthers')

  const reconcileSession = async (): Promise<void> => {
    const playback = CHANNELS.map(channel => playbacks[channel]).find(Boolean)
    const nextListener = night && !playback && appState.isActive() ? night.onSamples : null
    const isKeptAlive = night !== null && !(nextListener && microphone.blocksPlayback)

    const hasPlaybackEnded = active !== null && active.playback !== playback
    const hasRecordingEnded = listener !== null && listener !== nextListener

    if (hasPlaybackEnded) {
      await ignoreErrors(() => active?.stop?.())
      active = null
    }

    if (hasRecordingEnded) await runStep(microphone.stop)

    if (stopKeepAlive && !isKeptAlive) {
      await ignoreErrors(stopKeepAlive)
      stopKeepAlive = undefined
    }

    // On Android, setting the mode also resets a call's audio routing, so it is set only when it may have changed.
    if (playback && !active) {
      await setMode('doNotMix')
    } else if (!playback && isKeptAlive && (!stopKeepAlive || hasPlaybackEnded || hasRecordingEnded)) {
      await setMode('mixWithOthers')
    }

    if (isKeptAlive) stopKeepAlive ??= await ignoreErrors(() => startKeepAliveAudio(services))
    if (playback) active ??= {playback, stop: await ignoreErrors(() => playback({isKeptAlive, resetMode}))}
    if (nextListener && nextListener !== listener) await runStep(() => microphone.start(nextListener))

    listener = nextListener
  }

  appState.subscribe(() => void enqueue(reconcileSession))

  return {
    setPlayback: (channel, playback) => {
      playbacks[channel] = playback
      void enqueue(reconcileSession)
    },

    setNight: next => {
      night = next
      void enqueue(reconcileSession)
    }
  }
}
