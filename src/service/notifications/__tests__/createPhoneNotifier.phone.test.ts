import {setImmediate as flushPromises} from 'node:timers/promises'

import {Platform} from 'react-native'

import {AndroidAudioUsage, AndroidImportance} from 'expo-notifications'

import {NotificationHandler, NotificationPresenter, notificationState} from '@test/native/notifications'

import {createPhoneNotifier} from '../createPhoneNotifier'

const RING_AT = Date.parse('2027-01-12T06:01:00Z')

const getScheduledTimes = () => [...notificationState.scheduled.values()].map(({trigger}) => trigger.timestamp)

describe(`createPhoneNotifier on ${Platform.OS}`, () => {
  const notifier = createPhoneNotifier()

  it('schedules a time-sensitive notification with the bundled sound', async () => {
    await notifier.setAlarms([RING_AT])

    expect([...notificationState.scheduled.values()]).toEqual([
      {
        identifier: 'second-alarm-0',
        content: {
          title: 'Time to wake up',
          body: 'Open Lullwake to stop or snooze the alarm.',
          sound: 'first_light.wav',
          priority: 'max',
          interruptionLevel: 'timeSensitive'
        },
        trigger: {type: 'date', timestamp: RING_AT, channelId: 'second-alarm'}
      }
    ])
  })

  it('replaces the previous schedule', async () => {
    await notifier.setAlarms([RING_AT, RING_AT + 30_000])
    await notifier.setAlarms([RING_AT + 540_000])

    expect(getScheduledTimes()).toEqual([RING_AT + 540_000])
  })

  it('cancels the schedule even if the presented notifications cannot be read', async () => {
    await notifier.setAlarms([RING_AT])
    NotificationPresenter.getPresentedNotificationsAsync.mockRejectedValueOnce(new Error('Fetch failed'))

    await expect(notifier.setAlarms([])).rejects.toThrow('Fetch failed')
    expect(getScheduledTimes()).toEqual([])
  })

  it('dismisses presented alarms, but not notices', async () => {
    notificationState.presented.set('second-alarm-0', {identifier: 'second-alarm-0', content: {}})
    await notifier.show('appClosed')
    await notifier.setAlarms([])

    expect([...notificationState.presented.keys()]).toEqual(['appClosed'])
  })

  it('presents a notice immediately and silently', async () => {
    await notifier.show('sensingStopped')

    expect(notificationState.presented.get('sensingStopped')).toMatchObject({
      content: {title: 'Tracking has paused', sound: false},
      trigger: Platform.select({ios: null, android: {type: 'channel', channelId: 'tracking'}})
    })
  })

  it('dismisses a notice', async () => {
    await notifier.show('sensingStopped')
    await notifier.dismiss('sensingStopped')

    expect(notificationState.presented.size).toBe(0)
  })

  it.each([
    ['second-alarm-3', true],
    ['sensingStopped', false]
  ])('handles %s in the foreground with banner and sound %s', async (identifier, expected) => {
    NotificationHandler.emit('onHandleNotification', {
      id: identifier,
      notification: {request: {identifier, content: {}}}
    })
    await flushPromises()

    expect(NotificationHandler.handleNotificationAsync).toHaveBeenCalledWith(identifier, {
      shouldShowBanner: expected,
      shouldPlaySound: expected,
      shouldShowList: true,
      shouldSetBadge: false
    })
  })

  if (Platform.OS === 'android') {
    it('creates an alarm channel on the alarm stream', async () => {
      await notifier.setAlarms([RING_AT])

      expect(notificationState.channels.get('second-alarm')).toMatchObject({
        importance: AndroidImportance.MAX,
        sound: 'first_light.wav',
        audioAttributes: {usage: AndroidAudioUsage.ALARM},
        enableVibrate: true
      })
    })

    it('creates a silent notice channel', async () => {
      await notifier.show('appClosed')

      expect(notificationState.channels.get('tracking')).toMatchObject({sound: null, enableVibrate: false})
    })
  }
})
