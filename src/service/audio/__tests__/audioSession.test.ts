import {MINUTE_MS} from '@constants/time'
import {TestDevice} from '@test/TestDevice'

test('a microphone stream that stops by itself is restarted', async () => {
  const device = await TestDevice.launch({simulation: {requestedPermissions: ['microphone']}})

  await device.startNight()
  await device.services.microphone.stop()
  await device.advanceTime(MINUTE_MS)
  expect(device.getState('night').activeNight.epochs.at(-1).soundDb).toBeGreaterThan(0)
})

test('moving to the background does not set an unchanged audio mode again', async () => {
  const device = await TestDevice.launch()
  const setMode = jest.spyOn(device.speaker, 'setMode')

  await device.startNight()
  await device.setSimulation({isInBackground: true})
  expect(setMode.mock.calls).toEqual([['mixWithOthers']])
})
