import {MINUTE_MS} from '@constants/time'
import {SOUND_TEXT} from '@constants/wording/sound'

import {useStoreValue} from '../AppContext'

/** "Fades out in 12 min", or undefined when no soundscape plays. */
export const usePlayingStatus = (): string | undefined => {
  const playing = useStoreValue('sound', state => state.playing)
  const now = useStoreValue('device', state => state.now)

  if (!playing) return undefined
  if (playing.endsAt === null) return SOUND_TEXT.playing

  return SOUND_TEXT.fadesOutIn(Math.max(1, Math.floor((playing.endsAt - now) / MINUTE_MS)))
}
