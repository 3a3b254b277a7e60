import {Platform, Vibration} from 'react-native'

import {audioState, ExpoAudio, findActivePlayer, getActivePlayers, VolumeManager} from '@test/native/audio'
import {getLastCallOrder} from '@test/native/getLastCallOrder'
import {ALARM_DELAY_MS, startPhoneNight} from '@test/native/startPhoneNight'

const findAlarmPlayer = () => findActivePlayer('first_light.wav')

afterEach(() => jest.useRealTimers())

describe(`the alarm on ${Platform.OS}`, () => {
  it('Acceptance 3: rings on time in a session that ignores the silent switch, and ramps from 20% to 100%', async () => {
    await startPhoneNight()

    await jest.advanceTimersByTimeAsync(ALARM_DELAY_MS - 1)
    expect(findAlarmPlayer()).toBeUndefined()

    await jest.advanceTimersByTimeAsync(1)
    expect(ExpoAudio.setAudioModeAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'doNotMix'})
    )
    expect(getLastCallOrder(ExpoAudio.setAudioModeAsync)).toBeLessThan(getLastCallOrder(findAlarmPlayer().play))
    expect(findAlarmPlayer().stateAtPlay.volume).toBe(0.2)

    await jest.advanceTimersByTimeAsync(30_000)
    expect(findAlarmPlayer().volume).toBeCloseTo(0.6)

    await jest.advanceTimersByTimeAsync(30_000)
    expect(findAlarmPlayer().volume).toBe(1)
  })

  it('raises a low media volume before playing', async () => {
    audioState.mediaVolume = 0.1
    await startPhoneNight()
    await jest.advanceTimersByTimeAsync(ALARM_DELAY_MS)

    expect(findAlarmPlayer().stateAtPlay.mediaVolume).toBe(0.7)
  })

  it('restores the media volume on snooze', async () => {
    audioState.mediaVolume = 0.1

    const controller = await startPhoneNight()

    await jest.advanceTimersByTimeAsync(ALARM_DELAY_MS)
    controller.snoozeAlarm()
    await jest.advanceTimersByTimeAsync(0)

    expect(VolumeManager.setVolume.mock.calls.map(([volume]) => volume)).toEqual([0.7, 0.1])
  })

  it('rings when the media volume cannot be read', async () => {
    VolumeManager.getVolume.mockRejectedValueOnce(new Error('getVolume failed'))
    await startPhoneNight()
    await jest.advanceTimersByTimeAsync(ALARM_DELAY_MS)

    expect(findAlarmPlayer()).toBeDefined()
  })

  it('vibrates every 2 s', async () => {
    const vibrate = jest.spyOn(Vibration, 'vibrate')

    await startPhoneNight()
    await jest.advanceTimersByTimeAsync(ALARM_DELAY_MS + 4000)

    expect(vibrate.mock.calls).toEqual([[800], [800]])
  })

  it('falls back to the default sound within 3 s when playback stalls', async () => {
    await startPhoneNight({soundId: 'bell_tower'})
    await jest.advanceTimersByTimeAsync(ALARM_DELAY_MS)
    findActivePlayer('bell_tower.wav').isStalled = true
    await jest.advanceTimersByTimeAsync(3000)

    expect(getActivePlayers().map(({source}) => source.uri)).toEqual(['silence.wav', 'first_light.wav'])
  })
})
