import {AppRegistry, Platform} from 'react-native'

import {act, fireEventAsync, renderAsync, screen} from '@testing-library/react-native'

import {EPOCH_MS} from '@constants/time'
import {simulateActivity} from '@dev/sleeper/simulateActivity'
import {toMotionSamples} from '@dev/sleeper/toMotionSamples'
import {audioState, findActivePlayer, getActivePlayers} from '@test/native/audio'
import {Accelerometer, deviceState} from '@test/native/device'
import {notificationState} from '@test/native/notifications'
import {openMemoryConnection} from '@test/openMemoryConnection'

const ALARM_AT = Date.parse('2027-01-12T07:00:00+01:00')
const EPOCH_COUNT = 180

const advanceTime = durationMs =>
  act(async () => {
    jest.advanceTimersByTime(durationMs)
  })

const pressControl = async (name, role = 'button') => {
  await fireEventAsync.press(await screen.findByRole(role, {name}))
  await advanceTime(500)
}

const launchReleaseEntry = async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent')

  // Compile sql.js before the timers are faked.
  await openMemoryConnection()
  jest.useFakeTimers({now: ALARM_AT - EPOCH_COUNT * EPOCH_MS})
  process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID = 'demo-lullwake'
  process.env.EXPO_PUBLIC_FIREBASE_API_KEY = 'demo-key'
  require('../index')

  const [, getRoot] = registerComponent.mock.lastCall
  const Root = getRoot()

  await renderAsync(<Root />)
}

const completeOnboarding = async () => {
  for (const name of ['Next', 'Next', 'Next', 'Allow notifications', 'Allow microphone', 'Get started']) {
    await pressControl(name)
  }
}

const emitMotionUntilAlarm = async () => {
  for (const activity of simulateActivity({seed: 1, sleeper: 'calm', epochs: EPOCH_COUNT})) {
    for (const sample of toMotionSamples(activity, performance.now() / 1000)) {
      Accelerometer.emit('accelerometerDidUpdate', sample)
    }

    await advanceTime(EPOCH_MS)
  }
}

afterEach(() => jest.useRealTimers())

it(`tracks a night from onboarding to Night detail with the release entry on ${Platform.OS}`, async () => {
  const consoleError = jest.spyOn(console, 'error')
  const consoleWarn = jest.spyOn(console, 'warn')
  const fetchMock = jest.fn().mockRejectedValue(new Error('Unexpected network request'))

  globalThis.fetch = fetchMock
  await launchReleaseEntry()
  await completeOnboarding()
  expect(await screen.findByText('No nights yet. Start your first night.')).toBeVisible()

  await pressControl('Off', 'radio')
  await pressControl('Start night')
  await act(async () => Accelerometer.emit('accelerometerDidUpdate', {x: 0, y: 0, z: 1, timestamp: 0}))
  await pressControl('Continue')
  expect(screen.getByText('Tracking. Keep the app open.')).toBeVisible()
  expect(deviceState.keepAwakeTags).toContain('night')
  expect(deviceState.brightness).toBe(0.03)
  expect(audioState.streams).toMatchObject([{isStreaming: true}])
  expect(notificationState.scheduled.size).toBe(20)

  await emitMotionUntilAlarm()
  expect(screen.getByText('Good morning')).toBeVisible()
  expect(findActivePlayer('first_light.wav').stateAtPlay).toMatchObject({category: 'playback', mode: 'default'})

  await pressControl('Stop')
  expect(getActivePlayers()).toEqual([])
  expect(audioState.streams.filter(stream => stream.isStreaming)).toEqual([])
  expect(notificationState.scheduled.size).toBe(0)
  expect(Accelerometer.listenerCount('accelerometerDidUpdate')).toBe(0)
  expect(deviceState.keepAwakeTags).not.toContain('night')

  await pressControl('Skip')
  expect(await screen.findByText('asleep, of 1 h 30 min')).toBeVisible()
  expect(screen.getByRole('img', {name: /^Quality \d+%$/})).toBeVisible()
  expect(screen.getByRole('img', {name: /^Sleep stages/})).toBeVisible()

  expect(fetchMock).not.toHaveBeenCalled()
  expect(consoleError).not.toHaveBeenCalled()
  expect(consoleWarn).not.toHaveBeenCalled()
})
