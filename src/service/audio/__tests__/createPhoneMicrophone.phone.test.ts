import {Platform} from 'react-native'

import {audioState} from '@test/native/audio'

import {createPhoneMicrophone} from '../createPhoneMicrophone'
import {createSpeaker} from '../createSpeaker'

describe(`createPhoneMicrophone on ${Platform.OS}`, () => {
  let microphone

  beforeEach(() => {
    microphone = createPhoneMicrophone(createSpeaker())
  })

  it('starts a 16 kHz mono int16 stream', async () => {
    await microphone.start(jest.fn())

    expect(audioState.streams).toMatchObject([
      {isStreaming: true, options: {sampleRate: 16_000, channels: 1, encoding: 'int16'}}
    ])
  })

  it('delivers samples with the rate that the hardware uses', async () => {
    const onSamples = jest.fn()
    const samples = Int16Array.of(-32_768, 0, 32_767)

    await microphone.start(onSamples)
    audioState.streams[0].emit('audioStreamBuffer', {data: samples.buffer, sampleRate: 48_000})

    expect(onSamples).toHaveBeenCalledWith(samples, 48_000)
  })

  it('stops a stream whose start is still pending', async () => {
    await Promise.all([microphone.start(jest.fn()), microphone.stop()])

    expect(audioState.streams[0].isStreaming).toBe(false)
  })

  it('releases the stream once', async () => {
    await microphone.start(jest.fn())
    await microphone.stop()
    await microphone.stop()

    expect(audioState.streams[0].release).toHaveBeenCalledTimes(1)
  })
})
