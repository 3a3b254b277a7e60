import {readdirSync, readFileSync} from 'node:fs'
import {join} from 'node:path'

import {NightRecording, parseNightRecording} from '@dev/recordings/parseNightRecording'
import {messageOf} from '@utility/messageOf'

/** Every CSV file in a folder, in the order of their names. */
export const readNights = (folder: string): NightRecording[] => {
  const names = readdirSync(folder).filter(name => /\.csv$/i.test(name))

  if (names.length === 0) throw new Error(`${folder} holds no CSV files`)

  return names.sort().map(name => {
    try {
      return parseNightRecording(readFileSync(join(folder, name), 'utf8'))
    } catch (error) {
      throw new Error(`${name}: ${messageOf(error)}`)
    }
  })
}
