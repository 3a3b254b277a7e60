import {getFadeGain} from '@analysis/alarm/volumeCurves'
import {SECOND_MS} from '@constants/time'
import {Cancel} from '@utility/Cancel'
import {ignoreErrors} from '@utility/ignoreErrors'

import {startInterval} from '../clock/timers'
import {Services} from '../Services'
import {SoundSource} from './Audio'
import {Playback} from './createAudioSession'
import {createPauseListener} from './createPauseListener'

interface LoopOptions {
  source: SoundSource
  /** Lock screen title, for playback that continues in the background. */
  title?: string
  /** End of the fade-out. If absent, playback continues indefinitely. */
  endsAt?: number | null
  /** Defaults to 1. */
  volume?: {get: () => number; subscribe: (onChange: () => void) => Cancel}
  /** Called after the fade-out, or when the system pauses playback. */
  onEnd: () => void
}

/** Plays a soundscape or a preview in a loop. */
export const createLoopPlayback =
  ({clock, speaker}: Services, {source, title, endsAt, volume, onEnd}: LoopOptions): Playback =>
  ({isKeptAlive}) => {
    const player = speaker.createPlayer(source, {
      lockScreenTitle: isKeptAlive ? undefined : title,
      onStatus: createPauseListener(onEnd)
    })

    const updateVolume = (): void => {
      const remainingMs = (endsAt ?? Infinity) - clock.now()

      void ignoreErrors(() => player.setVolume((volume?.get() ?? 1) * getFadeGain(remainingMs)))
      if (remainingMs <= 0) onEnd()
    }

    const unsubscribeVolume = volume?.subscribe(updateVolume)
    const stopFading = endsAt ? startInterval(clock, SECOND_MS, updateVolume) : null

    updateVolume()
    void ignoreErrors(player.play)

    return () => {
      unsubscribeVolume?.()
      stopFading?.()
      player.release()
    }
  }
