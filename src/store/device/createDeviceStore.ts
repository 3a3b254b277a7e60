import {createStore, StoreApi} from 'zustand'

import {MINUTE_MS} from '@constants/time'
import {Region} from '@service/device/Device'
import {PERMISSION_NAMES, PermissionName, PermissionStatus} from '@service/permissions/Permissions'
import {Services} from '@service/Services'
import {Cancel} from '@utility/Cancel'
import {ignoreErrors} from '@utility/ignoreErrors'
import {getLocalDate} from '@utility/wallClock'

interface CurrentTime {
  /** Updated at each minute boundary. */
  now: number
  timeZone: string
  today: string
}

interface DeviceState extends CurrentTime, Region {
  isActive: boolean
  permissions: Partial<Record<PermissionName, PermissionStatus>>
  actions: {
    /** Re-reads the time, region and permissions, which can change while the app is in the background. */
    refresh: () => Promise<void>
    request: (name: PermissionName) => Promise<PermissionStatus>
    openSettings: () => void
  }
}

export type DeviceStore = StoreApi<DeviceState>

export const createDeviceStore = ({appState, clock, permissions, readRegion}: Services): DeviceStore =>
  createStore<DeviceState>()(set => {
    let cancelNextMinute: Cancel | undefined

    const readCurrentTime = (): CurrentTime => {
      const now = clock.now()
      const timeZone = clock.getTimeZone()

      cancelNextMinute?.()
      cancelNextMinute = clock.setTimeout(MINUTE_MS - (now % MINUTE_MS), () => set(readCurrentTime()))

      return {now, timeZone, today: getLocalDate(now, timeZone)}
    }

    const updatePermission = async (name: PermissionName, method: 'check' | 'request'): Promise<PermissionStatus> => {
      const status = (await ignoreErrors(() => permissions[method](name))) ?? 'denied'

      set(state => ({permissions: {...state.permissions, [name]: status}}))

      return status
    }

    appState.subscribe(isActive => set({isActive}))

    return {
      ...readCurrentTime(),
      ...readRegion(),
      isActive: appState.isActive(),
      permissions: {},

      actions: {
        refresh: async () => {
          set({...readCurrentTime(), ...readRegion()})
          await Promise.all(PERMISSION_NAMES.map(name => updatePermission(name, 'check')))
        },

        request: name => updatePermission(name, 'request'),
        openSettings: () => void ignoreErrors(permissions.openSettings)
      }
    }
  })
