import {Platform} from 'react-native'

import {deviceState} from '@test/native/device'

import {createSystemClock} from '../createSystemClock'

describe(`createSystemClock on ${Platform.OS}`, () => {
  const callback = jest.fn()
  let clock

  const advanceTimeWithoutTimers = durationMs => {
    const now = performance.now() + durationMs

    jest.spyOn(performance, 'now').mockReturnValue(now)
  }

  beforeEach(() => {
    jest.useFakeTimers()
    clock = createSystemClock()
  })
  afterEach(() => jest.useRealTimers())

  it('runs an overdue timer while JS timers are paused', () => {
    clock.setTimeout(1000, callback)
    advanceTimeWithoutTimers(1001)
    clock.runOverdueTimers()

    expect(callback).toHaveBeenCalledTimes(1)
  })

  it('does not run an overdue timer again when JS timers resume', () => {
    clock.setTimeout(1000, callback)
    advanceTimeWithoutTimers(1001)
    clock.runOverdueTimers()
    jest.runAllTimers()

    expect(callback).toHaveBeenCalledTimes(1)
  })

  it('does not run a cancelled timer', () => {
    const cancelTimer = clock.setTimeout(1000, callback)

    cancelTimer()
    advanceTimeWithoutTimers(1001)
    clock.runOverdueTimers()
    jest.runAllTimers()

    expect(callback).not.toHaveBeenCalled()
  })

  it('does not run a timer early when the wall clock is set forward', () => {
    clock.setTimeout(1000, callback)
    jest.setSystemTime(Date.now() + 60_000)
    clock.runOverdueTimers()

    expect(callback).not.toHaveBeenCalled()
  })

  it('defers a zero-delay timer that an overdue timer schedules', () => {
    clock.setTimeout(1000, () => clock.setTimeout(0, callback))
    advanceTimeWithoutTimers(1001)
    clock.runOverdueTimers()

    expect(callback).not.toHaveBeenCalled()
  })

  it("uses Intl's time zone if it rejects the system's identifier", () => {
    deviceState.calendar.timeZone = 'Custom/Zone'

    expect(clock.getTimeZone()).toBe(Intl.DateTimeFormat().resolvedOptions().timeZone)
  })

  it('follows a change of the device time zone', () => {
    expect(clock.getTimeZone()).toBe('Europe/Berlin')

    deviceState.calendar.timeZone = 'Asia/Tokyo'

    expect(clock.getTimeZone()).toBe('Asia/Tokyo')
  })
})
