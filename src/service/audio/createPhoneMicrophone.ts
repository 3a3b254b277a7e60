import {Platform} from 'react-native'

import {AudioModule, AudioStream} from 'expo-audio'

import {createQueue} from '@utility/createQueue'

import {Microphone, Speaker} from './Audio'

const SAMPLE_RATE = 16_000

export const createPhoneMicrophone = ({setMode}: Pick<Speaker, 'setMode'>): Microphone => {
  const blocksPlayback = Platform.OS === 'ios'
  // Serialised, so that `stop` cannot run before a pending `start`.
  const enqueue = createQueue()
  let stream: AudioStream | null = null

  return {
    blocksPlayback,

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

        // The stream leaves the iOS session in measurement mode, which attenuates playback. expo-audio resets that
        // mode only for 'doNotMix'. The session is inactive here, so this interrupts no other app.
        if (blocksPlayback) await setMode('doNotMix')
      })
  }
}
