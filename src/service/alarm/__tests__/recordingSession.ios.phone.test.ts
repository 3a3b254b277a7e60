import {audioState, ExpoAudio, findActivePlayer} from '@test/native/audio'
import {setAppState} from '@test/native/device'
import {getLastCallOrder} from '@test/native/getLastCallOrder'
import {ALARM_DELAY_MS, startPhoneNight} from '@test/native/startPhoneNight'

const PLAYBACK_SESSION = {category: 'playback', mode: 'default'}

beforeEach(() => startPhoneNight({usesMicrophone: true}))
afterEach(() => jest.useRealTimers())

describe('a night with snore detection on ios', () => {
  it('stops the microphone, then sets the playback mode, then plays the alarm', async () => {
    expect(audioState.session.category).toBe('record')

    await jest.advanceTimersByTimeAsync(ALARM_DELAY_MS)

    const player = findActivePlayer('first_light.wav')

    expect(getLastCallOrder(audioState.streams[0].stop)).toBeLessThan(getLastCallOrder(ExpoAudio.setAudioModeAsync))
    expect(getLastCallOrder(ExpoAudio.setAudioModeAsync)).toBeLessThan(getLastCallOrder(player.play))
    expect(player.stateAtPlay).toMatchObject(PLAYBACK_SESSION)
  })

  it('replaces the microphone with keep-alive audio when the device locks', async () => {
    setAppState('inactive')
    await jest.advanceTimersByTimeAsync(0)

    expect(audioState.streams[0].isStreaming).toBe(false)
    expect(findActivePlayer('silence.wav')).toBeDefined()
  })

  it('leaves measurement mode even if the background alarm cannot get an exclusive session', async () => {
    setAppState('background')
    await jest.advanceTimersByTimeAsync(0)
    ExpoAudio.setAudioModeAsync.mockRejectedValueOnce(new Error('AVAudioSessionErrorCodeCannotInterruptOthers'))
    await jest.advanceTimersByTimeAsync(ALARM_DELAY_MS)

    expect(findActivePlayer('first_light.wav').stateAtPlay).toMatchObject(PLAYBACK_SESSION)
  })
})
