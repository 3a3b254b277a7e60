import {NightKind} from '@data/models/OpenNight'
import {ignoreErrors} from '@utility/ignoreErrors'

import {canSenseMotion} from '../motion/canSenseMotion'
import {Services} from '../Services'

const LOW_BATTERY = 0.4

type ReadinessWarning = 'lowBattery' | 'noSecondAlarm' | 'earbuds' | 'keepOpen'

export interface Readiness {
  lacksMotion: boolean
  warnings: ReadinessWarning[]
}

/** Checks the preconditions for starting a night of this `kind`. */
export const checkReadiness = async (services: Services, kind: NightKind, hasSeenTips: boolean): Promise<Readiness> => {
  const [hasMotion, battery, notifications] = await Promise.all([
    kind === 'alarmOnly' || canSenseMotion(services),
    ignoreErrors(services.readBattery),
    ignoreErrors(() => services.permissions.check('notifications'))
  ])

  const warnings: ReadinessWarning[] = []

  if (battery && !battery.isCharging && (battery.level ?? 1) < LOW_BATTERY) warnings.push('lowBattery')
  if (kind !== 'noAlarm' && notifications !== 'granted') warnings.push('noSecondAlarm')
  if (kind !== 'noAlarm' && !hasSeenTips) warnings.push('earbuds', 'keepOpen')

  return {lacksMotion: !hasMotion, warnings}
}
