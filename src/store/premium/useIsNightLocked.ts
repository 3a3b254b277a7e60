import {useCallback} from 'react'

import {UNLOCKED_NIGHTS_AFTER_LAPSE} from '@analysis/premium/getAccessLevel'
import {readNightPage} from '@service/history/readNights'

import {useStoreValue} from '../AppContext'
import {useRecords} from '../history/useRecords'

/** After a lapse, all but the latest `UNLOCKED_NIGHTS_AFTER_LAPSE` nights are locked. */
export const useIsNightLocked = (nightId: string): boolean => {
  const hasLapsed = useStoreValue('premium', state => state.access === 'lapsed')

  const unlockedNights = useRecords(
    useCallback(async sql => (hasLapsed ? readNightPage(sql, UNLOCKED_NIGHTS_AFTER_LAPSE) : null), [hasLapsed])
  )

  return unlockedNights.value?.every(({id}) => id !== nightId) ?? false
}
