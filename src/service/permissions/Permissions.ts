export const PERMISSION_NAMES = ['motion', 'microphone', 'notifications', 'camera'] as const

export type PermissionName = (typeof PERMISSION_NAMES)[number]

/** `undetermined` can be requested. `denied` can be changed only in the system settings. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined'

export interface Permissions {
  check: (name: PermissionName) => Promise<PermissionStatus>
  request: (name: PermissionName) => Promise<PermissionStatus>
  openSettings: () => Promise<void>
}
