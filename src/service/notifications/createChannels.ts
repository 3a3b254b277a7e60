import {Platform} from 'react-native'

import * as Notifications from 'expo-notifications'

import {NOTIFICATION_TEXT} from '@constants/wording/notifications'

export const ALARM_CHANNEL = 'second-alarm'
export const NOTICE_CHANNEL = 'tracking'

/** Copied into the native app by the expo-notifications plugin. */
export const ALARM_SOUND_FILE = 'first_light.wav'

export const createChannels = async (): Promise<void> => {
  if (Platform.OS !== 'android') return

  await Notifications.setNotificationChannelAsync(ALARM_CHANNEL, {
    name: NOTIFICATION_TEXT.alarmChannel,
    importance: Notifications.AndroidImportance.MAX,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
    sound: ALARM_SOUND_FILE,
    // ALARM usage plays on the alarm stream, which silent mode does not mute.
    audioAttributes: {
      usage: Notifications.AndroidAudioUsage.ALARM,
      contentType: Notifications.AndroidAudioContentType.SONIFICATION
    },
    enableVibrate: true,
    vibrationPattern: [0, 800, 400, 800]
  })

  await Notifications.setNotificationChannelAsync(NOTICE_CHANNEL, {
    name: NOTIFICATION_TEXT.noticeChannel,
    importance: Notifications.AndroidImportance.DEFAULT,
    sound: null,
    enableVibrate: false
  })
}

/** Whether the user has blocked or silenced `ALARM_CHANNEL` in the Android settings. */
export const isAlarmChannelMuted = async (): Promise<boolean> => {
  if (Platform.OS !== 'android') return false

  const channel = await Notifications.getNotificationChannelAsync(ALARM_CHANNEL)

  return channel ? channel.importance < Notifications.AndroidImportance.DEFAULT || channel.sound === null : false
}
