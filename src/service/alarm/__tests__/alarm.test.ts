import {MINUTE_MS} from '@constants/time'
import {TestDevice} from '@test/TestDevice'

const DUE_AT = Date.parse('2027-01-07T23:02:00+01:00')

const rejectCall = () => Promise.reject(new Error('Injected failure'))
const hangCall = () => new Promise(() => {})

let device

const advanceToAlarm = (extraMs = 0) => device.advanceTime(DUE_AT - device.clock.now() + extraMs)
const getSecondAlarms = () => device.simulation.getState().secondAlarms

beforeEach(async () => {
  device = await TestDevice.launch({
    settings: {alarmTime: '23:02', smartWindowMin: 0, alarmSoundId: 'dewfall'},
    simulation: {requestedPermissions: ['microphone']}
  })
  await device.startNight()
})

describe('the alarm', () => {
  test('starts at its due time', async () => {
    await advanceToAlarm(-1000)
    expect(device.speaker.getAudible()).toEqual([])
    await advanceToAlarm()
    expect(device.speaker.getAudible()).toEqual([{source: 'dewfall.wav', volume: 0.2}])
  })

  test.each([
    [30, 0.6],
    [60, 1],
    [3600, 1]
  ])('after %i s plays at volume %d', async (seconds, expected) => {
    await advanceToAlarm(seconds * 1000)
    expect(device.speaker.getAudible()[0].volume).toBeCloseTo(expected)
  })

  test('ramps by the clock when timers stall', async () => {
    await advanceToAlarm()
    device.clock.shift(MINUTE_MS)
    await device.advanceTime(250)
    expect(device.speaker.getAudible()[0].volume).toBe(1)
  })

  test('vibrates', async () => {
    const vibrate = jest.spyOn(device.services.haptics, 'vibrate')

    await advanceToAlarm(10_000)
    expect(vibrate).toHaveBeenCalledTimes(5)
  })

  test('raises a low media volume until it is stopped', async () => {
    await advanceToAlarm()
    expect(device.simulation.getState().mediaVolume).toBe(0.7)
    await device.endNight()
    expect(device.simulation.getState().mediaVolume).toBe(0.3)
  })

  test('falls back to built-in sound 1 within 3 s if playback does not advance', async () => {
    device.speaker.brokenSources.add('dewfall.wav')
    await advanceToAlarm(3000)
    expect(device.speaker.getAudible()).toMatchObject([{source: 'first_light.wav'}])
  })

  test('resumes with built-in sound 1 after an interruption', async () => {
    await advanceToAlarm(5000)
    device.speaker.interrupt()
    await device.advanceTime(3000)
    expect(device.speaker.getAudible()).toMatchObject([{source: 'first_light.wav'}])
  })

  test('is silent for the 9 minutes of a snooze', async () => {
    await advanceToAlarm()
    device.getActions('night').snoozeAlarm()
    await device.advanceTime(9 * MINUTE_MS - 1000)
    expect(device.speaker.getAudible()).toEqual([])
    await device.advanceTime(1000)
    expect(device.speaker.getAudible()).toHaveLength(1)
  })

  test.each([{storage: 'failing'}, {storage: 'slow'}, {deniedPermissions: ['motion']}, {isInBackground: true}])(
    'rings with %j',
    async fault => {
      await device.setSimulation(fault)
      await advanceToAlarm()
      expect(device.speaker.getAudible()).toHaveLength(1)
    }
  )

  describe.each([
    ['rejects', rejectCall],
    ['hangs', hangCall]
  ])('when a call %s', (_, failingCall) => {
    test.each([
      ['microphone', 'stop'],
      ['speaker', 'setMode'],
      ['mediaVolume', 'get'],
      ['notifier', 'setAlarms'],
      ['display', 'setDimmed']
    ])('rings despite %s.%s', async (service, method) => {
      device.services[service][method] = failingCall
      await advanceToAlarm(2000)
      expect(device.speaker.getAudible()).toHaveLength(1)
    })
  })
})

describe('the second alarm', () => {
  test('is 20 notifications 30 s apart, from a minute after the due time', () => {
    expect(getSecondAlarms()).toEqual(Array.from({length: 20}, (_, index) => DUE_AT + MINUTE_MS + index * 30_000))
  })

  test('stays scheduled while the alarm rings', async () => {
    await advanceToAlarm(10_000)
    expect(getSecondAlarms()).toHaveLength(20)
  })

  test('moves with a snooze', async () => {
    await advanceToAlarm()
    device.getActions('night').snoozeAlarm()
    await device.advanceTime(0)
    expect(getSecondAlarms()[0]).toBe(DUE_AT + 10 * MINUTE_MS)
  })

  test('moves with the time zone', async () => {
    device.clock.setTimeZone('Europe/London')
    await device.advanceTime(MINUTE_MS)
    expect(getSecondAlarms()[0]).toBe(DUE_AT + 61 * MINUTE_MS)
  })

  test.each(['saved', 'discarded'])('is cancelled when the night is %s', async endReason => {
    await device.endNight(endReason)
    expect(getSecondAlarms()).toEqual([])
  })

  test('is cancelled by a retry if the first attempt fails', async () => {
    jest.spyOn(device.services.notifier, 'setAlarms').mockImplementationOnce(rejectCall)
    await device.endNight()
    await device.advanceTime(5000)
    expect(getSecondAlarms()).toEqual([])
  })
})
