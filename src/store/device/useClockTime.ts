import {useStoreValue} from '../AppContext'
import {useTimeFormat} from './useTimeFormat'

/** Returns the formatted current time. Re-renders once a minute. */
export const useClockTime = (): string => {
  const format = useTimeFormat()

  return useStoreValue('device', ({now, timeZone}) => format.formatTime(now, timeZone))
}
