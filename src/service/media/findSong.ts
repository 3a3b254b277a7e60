import {MediaStore} from './MediaStore'
import {SoundSource} from '../audio/Audio'

/** Resolves to null if the file is missing. */
export const findSong = async (mediaStore: MediaStore | null, id: string): Promise<SoundSource | null> => {
  const uri = await mediaStore?.get(id)

  return uri && (await mediaStore?.exists(uri)) ? {uri} : null
}
