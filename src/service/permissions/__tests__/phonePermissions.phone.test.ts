import {Linking, Platform} from 'react-native'

import {AndroidImportance} from 'expo-notifications'

import {getLastCallOrder} from '@test/native/getLastCallOrder'
import {NotificationChannels, NotificationPermissions, notificationState} from '@test/native/notifications'
import {permissionState} from '@test/native/permissions'

import {phonePermissions} from '../phonePermissions'

describe(`phonePermissions on ${Platform.OS}`, () => {
  describe.each(['microphone', 'notifications', 'camera'] as const)('%s', name => {
    it('is undetermined before the prompt', async () => {
      expect(await phonePermissions.check(name)).toBe('undetermined')
    })

    it.each(['granted', 'denied'])('is %s after that response to the prompt', async response => {
      permissionState.promptResponse = response

      expect(await phonePermissions.request(name)).toBe(response)
      expect(await phonePermissions.check(name)).toBe(response)
    })
  })

  it('grants motion without a prompt', async () => {
    expect(await phonePermissions.check('motion')).toBe('granted')
  })

  it('opens the system settings', async () => {
    await phonePermissions.openSettings()

    expect(Linking.openSettings).toHaveBeenCalledTimes(1)
  })

  if (Platform.OS === 'ios') {
    it('requests alerts and sounds, but no badge', async () => {
      await phonePermissions.request('notifications')

      expect(NotificationPermissions.requestPermissionsAsync).toHaveBeenCalledWith({allowAlert: true, allowSound: true})
    })

    it('treats notifications with sounds disabled as denied', async () => {
      permissionState.notifications = 'granted'
      notificationState.allowsSound = false

      expect(await phonePermissions.check('notifications')).toBe('denied')
    })
  } else {
    it('creates the channels before the notification prompt', async () => {
      await phonePermissions.request('notifications')

      expect(getLastCallOrder(NotificationChannels.setNotificationChannelAsync)).toBeLessThan(
        getLastCallOrder(NotificationPermissions.requestPermissionsAsync)
      )
    })

    it.each([
      ['is blocked', {importance: AndroidImportance.NONE, sound: 'custom'}],
      ['has low importance', {importance: AndroidImportance.LOW, sound: 'custom'}],
      ['has no sound', {importance: AndroidImportance.MAX, sound: null}]
    ])('treats notifications as denied if the alarm channel %s', async (_, channel) => {
      permissionState.notifications = 'granted'
      notificationState.channels.set('second-alarm', channel)

      expect(await phonePermissions.check('notifications')).toBe('denied')
    })
  }
})
