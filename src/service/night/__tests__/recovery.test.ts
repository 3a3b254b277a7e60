import {HOUR_MS, MINUTE_MS} from '@constants/time'
import {TestDevice} from '@test/TestDevice'

import {warnIfClosed} from '../warnIfClosed'

const TIME_TO_ALARM_MS = HOUR_MS

let device

beforeEach(async () => {
  device = await TestDevice.launch({settings: {alarmTime: '00:10', smartWindowMin: 0}})
  await device.startNight()
  await device.advanceTime(10 * MINUTE_MS)
})

test('a relaunch before the alarm resumes the night with its epochs', async () => {
  const {epochs} = device.getState('night').activeNight

  await device.relaunch(5 * MINUTE_MS)
  expect(epochs).toHaveLength(20)
  expect(device.getState('night').activeNight).toMatchObject({night: {phase: {name: 'tracking'}}, epochs})
})

test('a relaunch 30 minutes after the alarm rings', async () => {
  await device.relaunch(TIME_TO_ALARM_MS + 30 * MINUTE_MS)
  expect(device.speaker.getAudible()).toHaveLength(1)
})

test('a later relaunch saves the night up to its last epoch', async () => {
  await device.relaunch(TIME_TO_ALARM_MS + 31 * MINUTE_MS)
  expect(device.getState('night')).toMatchObject({activeNight: null, lastResult: {endReason: 'interrupted'}})
  expect(await device.readNights()).toMatchObject([{totalMin: 10, wasInterrupted: true}])
})

test('a relaunch in another time zone uses the local alarm time', async () => {
  device.clock.setTimeZone('Europe/London')
  await device.relaunch(TIME_TO_ALARM_MS + 45 * MINUTE_MS)
  expect(device.getPhase()).toEqual({name: 'tracking'})
  await device.advanceTime(15 * MINUTE_MS)
  expect(device.getPhase().name).toBe('ringing')
})

test('a snooze deadline survives a relaunch', async () => {
  await device.advanceTime(TIME_TO_ALARM_MS)
  device.getActions('night').snoozeAlarm()
  await device.advanceTime(MINUTE_MS)
  await device.relaunch(MINUTE_MS)
  expect(device.getPhase()).toEqual({name: 'snoozed', until: device.clock.now() + 7 * MINUTE_MS})
})

test('a relaunch with unreadable storage leaves the second alarm scheduled', async () => {
  await device.setSimulation({storage: 'failing'})
  await device.relaunch()
  expect(device.simulation.getState().secondAlarms).toHaveLength(20)
})

test.each(['failing', 'slow'])('a night that ends while storage is %s is saved once it recovers', async storage => {
  await device.setSimulation({storage})
  await device.advanceTime(5 * MINUTE_MS)
  void device.endNight()
  await device.advanceTime(5000)
  expect(device.getState('night')).toMatchObject({activeNight: null, lastResult: {isStored: false}})
  await device.setSimulation({storage: 'working'})
  await device.advanceTime(5000)
  expect(await device.readNights()).toMatchObject([{totalMin: 15, untrackedMin: 0}])
})

test('setting the clock back does not shorten the night', async () => {
  device.clock.shift(-HOUR_MS)
  await device.advanceTime(10 * MINUTE_MS)
  await device.endNight()
  expect(await device.readNights()).toMatchObject([{totalMin: 20, untrackedMin: 0}])
})

test.each([
  ['warns about an expired night', 2 * HOUR_MS, ['appClosed']],
  ['ignores a night that can resume', MINUTE_MS, []]
])('the background task %s', async (_, downtimeMs, expected) => {
  device.clock.shift(downtimeMs)
  await warnIfClosed(device.services)
  expect(device.simulation.getState().notices).toEqual(expected)
})
