import * as Notifications from 'expo-notifications'

import {NOTIFICATION_TEXT} from '@constants/wording/notifications'

import {ALARM_CHANNEL, ALARM_SOUND_FILE, createChannels, NOTICE_CHANNEL} from './createChannels'
import {Notifier} from './Notifier'

const isAlarm = ({identifier}: Notifications.NotificationRequest): boolean => identifier.startsWith(ALARM_CHANNEL)

const scheduleAlarm = (date: number, index: number): Promise<string> =>
  Notifications.scheduleNotificationAsync({
    identifier: `${ALARM_CHANNEL}-${index}`,
    content: {
      ...NOTIFICATION_TEXT.alarm,
      sound: ALARM_SOUND_FILE,
      priority: Notifications.AndroidNotificationPriority.MAX,
      interruptionLevel: 'timeSensitive'
    },
    trigger: {type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: ALARM_CHANNEL}
  })

const cancelStaleAlarms = async (currentIds: string[]): Promise<void> => {
  const scheduled = await Notifications.getAllScheduledNotificationsAsync()
  const stale = scheduled.filter(request => isAlarm(request) && !currentIds.includes(request.identifier))

  await Promise.all(stale.map(({identifier}) => Notifications.cancelScheduledNotificationAsync(identifier)))
}

const dismissPresentedAlarms = async (): Promise<void> => {
  const presented = (await Notifications.getPresentedNotificationsAsync()).map(({request}) => request)

  await Promise.all(presented.filter(isAlarm).map(({identifier}) => Notifications.dismissNotificationAsync(identifier)))
}

export const createPhoneNotifier = (): Notifier => {
  Notifications.setNotificationHandler({
    handleNotification: async ({request}) => ({
      shouldShowBanner: isAlarm(request),
      shouldPlaySound: isAlarm(request),
      shouldShowList: true,
      shouldSetBadge: false
    })
  })

  return {
    // Identifiers are reused, so rescheduling replaces each notification and never leaves none scheduled.
    setAlarms: async instants => {
      await createChannels()

      const currentIds = await Promise.all(instants.map(scheduleAlarm))

      await cancelStaleAlarms(currentIds)
      await dismissPresentedAlarms()
    },

    show: async notice => {
      await createChannels()
      await Notifications.scheduleNotificationAsync({
        identifier: notice,
        content: {...NOTIFICATION_TEXT[notice], sound: false},
        trigger: {channelId: NOTICE_CHANNEL}
      })
    },

    dismiss: notice => Notifications.dismissNotificationAsync(notice)
  }
}
