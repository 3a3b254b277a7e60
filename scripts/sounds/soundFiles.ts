import {mkdirSync, readFileSync, writeFileSync} from 'node:fs'
import {dirname, join} from 'node:path'

import {WaveFile} from 'wavefile'

import {amplify, type Audio, SAMPLE_RATE_HZ} from './signal/audio'

const FULL_SCALE = 2 ** 15

export const SOUNDS_FOLDER = join(__dirname, '../../assets/sounds')

export const writeSound = (file: string, audio: Audio): void => {
  const path = join(SOUNDS_FOLDER, file)
  const wave = new WaveFile()

  wave.fromScratch(1, SAMPLE_RATE_HZ, '16', amplify(audio, FULL_SCALE).map(Math.round))
  mkdirSync(dirname(path), {recursive: true})
  writeFileSync(path, wave.toBuffer())
}

export const readSound = (file: string): Audio =>
  amplify(new WaveFile(readFileSync(join(SOUNDS_FOLDER, file))).getSamples(), 1 / FULL_SCALE)
