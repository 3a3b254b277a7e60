import {Directory, File, Paths} from 'expo-file-system'
import {v4 as uuid} from 'uuid'

import {MediaStore} from '@service/media/MediaStore'

const SONG_DIRECTORY = 'songs'

const getSongFile = (id: string): File => new File(Paths.document, SONG_DIRECTORY, id)

/** Ids are file names, because the iOS container path changes with each app update. */
export const deviceMediaStore: MediaStore = {
  put: async ({uri, name}) => {
    const id = uuid() + Paths.extname(name)

    new Directory(Paths.document, SONG_DIRECTORY).create({idempotent: true})
    await new File(uri).copy(getSongFile(id))

    return id
  },

  get: async id => (getSongFile(id).exists ? getSongFile(id).uri : null),
  exists: async uri => new File(uri).exists,

  remove: async id => {
    if (getSongFile(id).exists) getSongFile(id).delete()
  }
}
