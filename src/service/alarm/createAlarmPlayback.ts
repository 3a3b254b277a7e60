import {getRampVolume} from '@analysis/alarm/volumeCurves'
import {findAlarmSound} from '@analysis/premium/resolveSounds'
import {DEFAULT_ALARM_SOUND} from '@constants/alarmSounds'
import {AlarmTone} from '@data/models/OpenNight'
import {ignoreErrors} from '@utility/ignoreErrors'

import {raiseMediaVolume} from './raiseMediaVolume'
import {Player, SoundSource} from '../audio/Audio'
import {Playback} from '../audio/createAudioSession'
import {startInterval, runWithTimeout} from '../clock/timers'
import {findSong} from '../media/findSong'
import {Services} from '../Services'

const PREPARE_TIMEOUT_MS = 500
const POLL_INTERVAL_MS = 250
const VIBRATION_INTERVAL_MS = 2000
const STALL_TIMEOUT_MS = 2000
// Longer than STALL_TIMEOUT_MS, so that a slow device is not restarted repeatedly just before playback begins.
const RETRY_TIMEOUT_MS = 4000

/** Plays the alarm and vibrates until cancelled. If the position stalls, restarts with `DEFAULT_ALARM_SOUND`. */
export const createAlarmPlayback =
  ({clock, haptics, mediaStore, mediaVolume, speaker}: Services, {soundId, songId}: AlarmTone): Playback =>
  ({resetMode}) => {
    let player: Player | null = null
    let isStopped = false
    let lastPosition = 0
    let checkedAt = clock.now()
    let elapsedMs = 0
    let retryAtMs = STALL_TIMEOUT_MS

    const releasePlayer = (): void => {
      void ignoreErrors(() => player?.release())
      player = null
    }

    const playSource = (source: SoundSource): void => {
      if (isStopped) return

      releasePlayer()
      lastPosition = 0
      player = speaker.createPlayer(source)
      player.setVolume(getRampVolume(elapsedMs))
      player.play()
    }

    const trackProgress = (): void => {
      if (!player || player.getPosition() === lastPosition) return

      lastPosition = player.getPosition()
      retryAtMs = elapsedMs + STALL_TIMEOUT_MS
      player.setVolume(getRampVolume(elapsedMs))
    }

    const pollPlayback = (): void => {
      // Ignore negative deltas, so that setting the clock back does not delay the ramp.
      elapsedMs += Math.max(0, clock.now() - checkedAt)
      checkedAt = clock.now()
      void ignoreErrors(trackProgress)

      if (elapsedMs < retryAtMs) return

      retryAtMs = elapsedMs + RETRY_TIMEOUT_MS
      void ignoreErrors(() => resetMode().then(() => playSource(DEFAULT_ALARM_SOUND.asset)))
    }

    const volumeRaise = ignoreErrors(() => raiseMediaVolume(mediaVolume))
    const timerCancels = [
      startInterval(clock, POLL_INTERVAL_MS, pollPlayback),
      startInterval(clock, VIBRATION_INTERVAL_MS, () => void ignoreErrors(haptics.vibrate))
    ]

    void Promise.all([
      songId
        ? runWithTimeout(clock, PREPARE_TIMEOUT_MS, () => findSong(mediaStore, songId))
        : findAlarmSound(soundId).asset,
      runWithTimeout(clock, PREPARE_TIMEOUT_MS, () => volumeRaise)
    ]).then(([source]) => ignoreErrors(() => playSource(source ?? DEFAULT_ALARM_SOUND.asset)))

    return () => {
      isStopped = true
      timerCancels.forEach(cancel => cancel())
      releasePlayer()
      void volumeRaise.then(restoreVolume => restoreVolume?.())
    }
  }
