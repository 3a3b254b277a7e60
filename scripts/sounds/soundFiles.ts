import {mkdirSync, readFileSync, writeFileSync} from 'node:fs'
import {dirname, join} from 'node:path'

import {WaveFile} from 'wavefile'

import {applyGain, type Audio, SAMPLE_RATE_HZ} from './dsp/audio'

const FULL_SCALE = 2 ** 15

export const SOUNDS_DIRECTORY = join(__dirname, '../../assets/sounds')

export const writeSound = (file: string, audio: Audio): void => {
  const path = join(SOUNDS_DIRECTORY, file)
  const wave = new WaveFile()

  wave.fromScratch(1, SAMPLE_RATE_HZ, '16', applyGain(audio, FULL_SCALE).map(Math.round))
  mkdirSync(dirname(path), {recursive: true})
  writeFileSync(path, wave.toBuffer())
}

export const readSound = (file: string): Audio =>
  applyGain(new WaveFile(readFileSync(join(SOUNDS_DIRECTORY, file))).getSamples(), 1 / FULL_SCALE)
