import {readFile} from 'node:fs/promises'

import {AppDriver} from './AppDriver'

export const pickFile = async (app: AppDriver, button: string | RegExp, name: string, buffer: Buffer) => {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.tap(button)])

  await chooser.setFiles({name, buffer, mimeType: 'application/octet-stream'})
}

export const readSharedFile = async (app: AppDriver, button: string | RegExp) => {
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap(button)])

  return readFile(await download.path())
}
