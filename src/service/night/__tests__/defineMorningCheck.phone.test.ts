import {setImmediate as flushPromises} from 'node:timers/promises'

import {Platform} from 'react-native'

import {BackgroundTaskResult} from 'expo-background-task'

import {BackgroundTask, runBackgroundTask} from '@test/native/backgroundTask'
import {notificationState} from '@test/native/notifications'

import {createPhoneServices} from '../../createPhoneServices'
import {createOpenNight} from '../createOpenNight'
import {defineMorningCheck} from '../defineMorningCheck'

const TWO_DAYS_MS = 48 * 3_600_000
const NIGHT_CONFIG = {
  alarm: {time: '07:00', windowMin: 0, soundId: 'first_light', songId: null},
  usesMotion: true,
  usesMicrophone: false,
  soundscapeId: null
} as const

describe(`defineMorningCheck on ${Platform.OS}`, () => {
  let services

  const insertOpenNight = startAt => {
    const night = createOpenNight(NIGHT_CONFIG, startAt, 'UTC')

    return services.database.run('INSERT INTO open_nights VALUES (?, ?)', night.id, JSON.stringify(night))
  }

  beforeEach(async () => {
    services = createPhoneServices({billing: null, mediaStore: null})
    defineMorningCheck(services)
    await flushPromises()
  })

  it('registers a task with an interval of 60 minutes', () => {
    expect(BackgroundTask.registerTaskAsync.mock.calls).toEqual([['morning-check', {minimumInterval: 60}]])
  })

  it('notifies about an open night whose alarm has expired', async () => {
    await insertOpenNight(Date.now() - TWO_DAYS_MS)

    expect(await runBackgroundTask('morning-check')).toBe(BackgroundTaskResult.Success)
    expect([...notificationState.presented.keys()]).toEqual(['appClosed'])
  })

  it('does not notify before the alarm', async () => {
    await insertOpenNight(Date.now())

    expect(await runBackgroundTask('morning-check')).toBe(BackgroundTaskResult.Success)
    expect(notificationState.presented.size).toBe(0)
  })

  it('reports failure if the database cannot be read', async () => {
    jest.spyOn(services.database, 'all').mockRejectedValue(new Error('SQLITE_IOERR'))

    expect(await runBackgroundTask('morning-check')).toBe(BackgroundTaskResult.Failed)
  })
})
