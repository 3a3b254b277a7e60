import {useState} from 'react'

import {useBusy} from '@components/useBusy'
import {NightKind} from '@data/models/OpenNight'
import {checkReadiness, Readiness} from '@service/night/checkReadiness'
import {useActions, useServices, useStoreValue} from '@store/AppContext'

export interface PendingStart extends Readiness {
  kind: NightKind
}

interface NightStart {
  isChecking: boolean
  /** A start request that awaits confirmation in the dialog. */
  pending: PendingStart | null
  requestStart: (kind: NightKind) => Promise<void>
  confirmStart: (kind: NightKind) => void
  cancelStart: () => void
}

/** Starts a night, after a confirmation dialog if `checkReadiness` reports anything. */
export const useNightStart = (): NightStart => {
  const services = useServices()
  const {startNight} = useActions('night')
  const hasSeenTips = useStoreValue('settings', state => state.settings.hasSeenAlarmTips)
  const [pending, setPending] = useState<PendingStart | null>(null)

  const [isChecking, requestStart] = useBusy(async (kind: NightKind) => {
    const readiness = await checkReadiness(services, kind, hasSeenTips)

    if (readiness.lacksMotion || readiness.warnings.length > 0) setPending({kind, ...readiness})
    else startNight(kind)
  })

  return {isChecking, pending, requestStart, confirmStart: startNight, cancelStart: () => setPending(null)}
}
