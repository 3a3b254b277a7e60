import {Settings} from '@data/models/Settings'
import {PermissionStatus} from '@service/permissions/Permissions'

export const isSnoreDetectionOn = (settings: Settings, microphone: PermissionStatus | undefined): boolean =>
  settings.snoreDetection && microphone === 'granted'
