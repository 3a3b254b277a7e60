import {existsSync} from 'node:fs'
import {delimiter, join} from 'node:path'

import {LaunchOptions} from '@playwright/test'

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome']

const findOnPath = (): string | undefined =>
  EXECUTABLE_NAMES.flatMap(name =>
    (process.env.PATH ?? '').split(delimiter).map(directory => join(directory, name))
  ).find(existsSync)

export const getChromiumOptions = (): LaunchOptions => {
  const executablePath = process.env.CHROMIUM_PATH ?? findOnPath()

  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.')

  return {executablePath, args: ['--autoplay-policy=no-user-gesture-required', '--disable-quic']}
}
