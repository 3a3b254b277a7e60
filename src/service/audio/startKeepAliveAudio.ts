import silence from '@assets/sounds/silence.wav'
import {NOTIFICATION_TEXT} from '@constants/wording/notifications'
import {Cancel} from '@utility/Cancel'
import {ignoreErrors} from '@utility/ignoreErrors'

import {startInterval} from '../clock/timers'
import {Services} from '../Services'
import {createPauseListener} from './createPauseListener'

const RESUME_INTERVAL_MS = 30_000

/** Loops silence. The system does not suspend an app that plays audio, so the alarm can ring on a locked device. */
export const startKeepAliveAudio = ({clock, speaker}: Services): Cancel => {
  const resumePlayback = (): void => void ignoreErrors(player.play)

  const player = speaker.createPlayer(silence, {
    lockScreenTitle: NOTIFICATION_TEXT.nightInProgress,
    onStatus: createPauseListener(resumePlayback)
  })

  const stopResumeTimer = startInterval(clock, RESUME_INTERVAL_MS, resumePlayback)

  resumePlayback()

  return () => {
    stopResumeTimer()
    player.release()
  }
}
