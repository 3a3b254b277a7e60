import {Directory, File, Paths} from 'expo-file-system'
import {shareAsync} from 'expo-sharing'

import {Files} from './Files'
import {pickFile} from './pickFile'

const EXPORT_DIRECTORY = 'exports'
const PICKER_DIRECTORY = 'DocumentPicker'

export const phoneFiles: Files = {
  pick: pickFile,
  readText: ({uri}) => new File(uri).text(),

  // The file stays in the cache, since the receiving app may read it after the sheet has closed.
  share: async ({name, mimeType, write}) => {
    const file = new File(Paths.cache, EXPORT_DIRECTORY, name)

    file.create({intermediates: true, overwrite: true})
    await write(text => file.write(text, {append: true}))
    await shareAsync(file.uri, {mimeType})
  },

  clearCache: async () => {
    for (const name of [EXPORT_DIRECTORY, PICKER_DIRECTORY]) {
      const directory = new Directory(Paths.cache, name)

      if (directory.exists) directory.delete()
    }
  }
}
