import {Platform} from 'react-native'

import {File, Paths} from 'expo-file-system'

import {DocumentPicker, Sharing} from '@test/native/files'

import {phoneFiles} from '../phoneFiles'

const getExportFile = () => new File(Paths.cache, 'exports/diary.csv')

const shareDiary = write => phoneFiles.share({name: 'diary.csv', mimeType: 'text/csv', write})

const createCachedFile = path => {
  const file = new File(Paths.cache, path)

  file.create({intermediates: true, overwrite: true})

  return file
}

describe(`phoneFiles on ${Platform.OS}`, () => {
  it('shares the exported file with its MIME type', async () => {
    await shareDiary(async append => append('Date'))

    expect(Sharing.shareAsync.mock.calls).toEqual([[getExportFile().uri, {mimeType: 'text/csv'}]])
  })

  it('appends the chunks of an export', async () => {
    await shareDiary(async append => {
      append('Note\n')
      append('Café')
    })

    expect(await getExportFile().text()).toBe('Note\nCafé')
  })

  it('overwrites a previous export of the same name', async () => {
    await shareDiary(async append => append('first'))
    await shareDiary(async append => append('second'))

    expect(await getExportFile().text()).toBe('second')
  })

  it('does not share a file whose write fails', async () => {
    await expect(shareDiary(() => Promise.reject(new Error('ENOSPC')))).rejects.toThrow('ENOSPC')
    expect(Sharing.shareAsync).not.toHaveBeenCalled()
  })

  it('picks one file as a cached copy', async () => {
    const asset = {uri: 'file:///cache/DocumentPicker/1.mp3', name: 'song.mp3', size: 4096}

    DocumentPicker.getDocumentAsync.mockResolvedValueOnce({canceled: false, assets: [asset]})

    expect(await phoneFiles.pick(['audio/*'])).toEqual(asset)
    expect(DocumentPicker.getDocumentAsync).toHaveBeenCalledWith(
      expect.objectContaining({type: ['audio/*'], copyToCacheDirectory: true, multiple: false})
    )
  })

  it('resolves to null if the picker is cancelled', async () => {
    expect(await phoneFiles.pick(['audio/*'])).toBeNull()
  })

  it('reads a picked file as text', async () => {
    const file = createCachedFile('DocumentPicker/2.json')

    file.write('{"note":"Café"}')

    expect(await phoneFiles.readText({uri: file.uri, name: 'backup.json', size: null})).toBe('{"note":"Café"}')
  })

  it('clears only exports and picked copies from the cache', async () => {
    const files = ['exports/diary.csv', 'DocumentPicker/2.json', 'fonts/lexend.ttf'].map(createCachedFile)

    await phoneFiles.clearCache()

    expect(files.map(file => file.exists)).toEqual([false, false, true])
  })
})
