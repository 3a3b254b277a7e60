import {Platform} from 'react-native'

import {AudioModule, AudioStream} from 'expo-audio'

import {createQueue} from '@utility/createQueue'

import {Microphone} from './Audio'

const SAMPLE_RATE = 16_000

export const createPhoneMicrophone = (): Microphone => {
  // Serialised, so that `stop` cannot run before a pending `start`.
  const enqueue = createQueue()
  let stream: AudioStream | null = null

  return {
    blocksPlayback: Platform.OS === 'ios',

    start: onSamples =>
      enqueue(async () => {
        stream = new AudioModule.AudioStream({sampleRate: SAMPLE_RATE, channels: 1, encoding: 'int16'})
        stream.addListener('audioStreamBuffer', ({data, sampleRate}) => onSamples(new Int16Array(data), sampleRate))
        await stream.start()
      }),

    stop: () =>
      enqueue(async () => {
        stream?.removeAllListeners('audioStreamBuffer')
        stream?.stop()
        stream?.release()
        stream = null
      })
  }
}
