import {audioState, findActivePlayer} from '@test/native/audio'
import {setAppState} from '@test/native/device'
import {ALARM_DELAY_MS, startPhoneNight} from '@test/native/startPhoneNight'

afterEach(() => jest.useRealTimers())

describe('a night on android', () => {
  it('runs the media foreground service while the microphone records', async () => {
    await startPhoneNight({usesMicrophone: true})

    expect(audioState.streams[0].isStreaming).toBe(true)
    expect(findActivePlayer('silence.wav').setActiveForLockScreen).toHaveBeenCalledWith(true, {
      title: 'Night in progress'
    })
  })

  it('rings on audio status events alone while JS timers are paused in the background', async () => {
    await startPhoneNight()

    const pausedSetTimeout = jest.spyOn(globalThis, 'setTimeout').mockImplementation(() => undefined)

    setAppState('background')
    setInterval(() => findActivePlayer('silence.wav').emitStatus(), 1000)
    await jest.advanceTimersByTimeAsync(ALARM_DELAY_MS + 2000)
    pausedSetTimeout.mockRestore()

    expect(findActivePlayer('first_light.wav')).toBeDefined()
  })
})
