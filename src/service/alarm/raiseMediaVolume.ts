import {Cancel} from '@utility/Cancel'
import {ignoreErrors} from '@utility/ignoreErrors'

import {MediaVolume} from '../audio/Audio'

const ALARM_MEDIA_VOLUME = 0.7

/** Raises the media volume to at least `ALARM_MEDIA_VOLUME`. Resolves to a function that restores it, if changed. */
export const raiseMediaVolume = async (mediaVolume: MediaVolume): Promise<Cancel | null> => {
  const originalVolume = await mediaVolume.get()

  if (originalVolume >= ALARM_MEDIA_VOLUME) return null

  await mediaVolume.set(ALARM_MEDIA_VOLUME)

  return () => void ignoreErrors(() => mediaVolume.set(originalVolume))
}
