import {Files} from '@service/files/Files'
import {pickFile} from '@service/files/pickFile'

const downloadUrls: string[] = []

/** Uses the real document picker. `share` downloads the file. */
export const browserFiles: Files = {
  pick: pickFile,
  readText: async ({uri}) => (await fetch(uri)).text(),
  clearCache: async () => downloadUrls.splice(0).forEach(URL.revokeObjectURL),

  share: async ({name, mimeType, write}) => {
    const chunks: string[] = []

    await write(text => chunks.push(text))

    const href = URL.createObjectURL(new Blob(chunks, {type: mimeType}))

    downloadUrls.push(href)
    Object.assign(document.createElement('a'), {href, download: name}).click()
  }
}
