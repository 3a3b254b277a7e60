import {readFileSync} from 'node:fs'

import {WaveFile} from 'wavefile'

import {assertSampleRate} from '@analysis/snoring/assertSampleRate'
import {messageOf} from '@utility/messageOf'

// wavefile types its chunks as plain objects.
interface WavChunks {
  fmt: {numChannels: number; sampleRate: number; bitsPerSample: number}
  data: {chunkSize: number; samples: Uint8Array}
}

const parseWav = (bytes: Uint8Array): WaveFile & WavChunks => {
  try {
    return new WaveFile(bytes) as WaveFile & WavChunks
  } catch (error) {
    throw new Error(`Not a WAV file, or its header is damaged: ${messageOf(error)}`)
  }
}

export const readMonoWav = (file: string): {samples: Int16Array; sampleRate: number} => {
  const wav = parseWav(readFileSync(file))
  const {numChannels, bitsPerSample, sampleRate} = wav.fmt
  const {chunkSize, samples: bytes} = wav.data

  if (numChannels !== 1) throw new Error(`The file must be mono, not ${numChannels} channels.`)
  if (bitsPerSample !== 16) throw new Error(`The file must be 16-bit, not ${bitsPerSample}-bit.`)
  if (bytes.length < chunkSize) throw new Error(`The file is cut short: ${bytes.length} of ${chunkSize} audio bytes.`)

  assertSampleRate(sampleRate)

  return {samples: new Int16Array(wav.getSamples(true, Int16Array)), sampleRate}
}
