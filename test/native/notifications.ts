import {Platform} from 'react-native'

import {createExpoModule} from './createExpoModule'
import {createState} from './createState'
import {getPermission, requestPermission} from './permissions'

export const notificationState = createState(() => ({
  scheduled: new Map(),
  presented: new Map(),
  channels: new Map(),
  allowsSound: true
}))

createExpoModule('ExpoNotificationScheduler', {
  getAllScheduledNotificationsAsync: async () => [...notificationState.scheduled.values()],
  cancelScheduledNotificationAsync: async identifier => notificationState.scheduled.delete(identifier),

  scheduleNotificationAsync: async (identifier, content, trigger) => {
    const requests = trigger?.type === 'date' ? notificationState.scheduled : notificationState.presented

    requests.set(identifier, {identifier, content, trigger})

    return identifier
  }
})

export const NotificationPresenter = createExpoModule('ExpoNotificationPresenter', {
  getPresentedNotificationsAsync: jest.fn(async () =>
    [...notificationState.presented.values()].map(request => ({request}))
  ),
  dismissNotificationAsync: async identifier => notificationState.presented.delete(identifier)
})

export const NotificationChannels = createExpoModule('ExpoNotificationChannelManager', {
  getNotificationChannelAsync: async id => notificationState.channels.get(id) ?? null,
  setNotificationChannelAsync: jest.fn(async (id, channel) => notificationState.channels.set(id, channel))
})

export const NotificationPermissions = createExpoModule('ExpoNotificationPermissionsModule', {
  requestPermissionsAsync: jest.fn(() => requestPermission('notifications')),

  getPermissionsAsync: async () => {
    const response = await getPermission('notifications')
    const ios = {allowsSound: response.granted && notificationState.allowsSound}

    return Platform.OS === 'ios' ? {...response, ios} : response
  }
})

export const NotificationHandler = createExpoModule('ExpoNotificationsHandlerModule', {
  handleNotificationAsync: jest.fn(async () => undefined)
})
