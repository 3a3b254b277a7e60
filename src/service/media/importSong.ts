import {Song} from '@data/models/Settings'
import {ignoreErrors} from '@utility/ignoreErrors'

import {Player} from '../audio/Audio'
import {runWithTimeout} from '../clock/timers'
import {MAX_FILE_BYTES} from '../files/Files'
import {Services} from '../Services'

const LOAD_TIMEOUT_MS = 8000

export type SongErrorCode = 'empty' | 'tooLarge' | 'notAudio' | 'copyFailed'

const canPlay = async ({clock, speaker}: Services, uri: string): Promise<boolean> => {
  let player: Player | undefined

  const isPlayable = await runWithTimeout(
    clock,
    LOAD_TIMEOUT_MS,
    () =>
      new Promise<boolean>(resolve => {
        player = speaker.createPlayer(
          {uri},
          {onStatus: ({hasFailed, isReady}) => (hasFailed || isReady) && resolve(!hasFailed)}
        )
      })
  )

  await ignoreErrors(() => player?.release())

  return isPlayable ?? false
}

/** Picks an audio file, verifies that it loads, and stores a copy. Resolves to null if the user cancels. */
export const importSong = async (services: Services): Promise<Song | SongErrorCode | null> => {
  const file = await services.files.pick(['audio/*'])

  if (!file) return null
  if (file.size === 0) return 'empty'
  if ((file.size ?? 0) > MAX_FILE_BYTES) return 'tooLarge'
  if (!(await canPlay(services, file.uri))) return 'notAudio'

  const id = await services.mediaStore?.put(file)

  return id ? {id, name: file.name.replace(/(.)\.\w{2,4}$/, '$1')} : 'copyFailed'
}
