import {v4 as uuid} from 'uuid'

import {MediaStore} from '@service/media/MediaStore'

const CACHE_NAME = 'songs'

const openSongs = (): Promise<Cache> => caches.open(CACHE_NAME)

export const browserMediaStore: MediaStore = {
  put: async ({uri}) => {
    const id = uuid()

    await (await openSongs()).put(id, new Response(await (await fetch(uri)).blob()))

    return id
  },

  get: async id => {
    const song = await (await openSongs()).match(id)

    return song ? URL.createObjectURL(await song.blob()) : null
  },

  exists: async uri => (await fetch(uri)).ok,
  remove: async id => {
    const songs = await openSongs()

    await songs.delete(id)
  }
}

export const deleteSongs = (): Promise<unknown> => caches.delete(CACHE_NAME)

export const corruptSongs = async (): Promise<void> => {
  const songs = await openSongs()

  for (const key of await songs.keys()) await songs.put(key, new Response('No longer audio'))
}
