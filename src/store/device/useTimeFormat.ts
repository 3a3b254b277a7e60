import {useMemo} from 'react'

import {formatDay} from '@utility/dateFormats'
import {formatHour, formatTimeOfDay} from '@utility/timeOfDay'
import {getLocalDate, getMinuteOfDay} from '@utility/wallClock'

import {useStoreValue} from '../AppContext'

export interface TimeFormat {
  formatMinute: (minuteOfDay: number) => string
  formatAxisHour: (minuteOfDay: number) => string
  formatTime: (instant: number | string, timeZone: string) => string
  /** "Fri 8 Jan, 06:50" */
  formatDateTime: (instant: string, timeZone: string) => string
  formatRange: (from: number | string, to: number | string, timeZone: string) => string
}

/** Returns formatters for the device's 12-hour or 24-hour setting. */
export const useTimeFormat = (): TimeFormat => {
  const uses24Hours = useStoreValue('device', state => state.uses24Hours)
  const today = useStoreValue('device', state => state.today)

  return useMemo(() => {
    const formatMinute: TimeFormat['formatMinute'] = minute => formatTimeOfDay(minute, uses24Hours)
    const formatTime: TimeFormat['formatTime'] = (instant, timeZone) =>
      formatMinute(getMinuteOfDay(new Date(instant).getTime(), timeZone))

    return {
      formatMinute,
      formatTime,
      formatDateTime: (instant, timeZone) =>
        `${formatDay(getLocalDate(Date.parse(instant), timeZone), today)}, ${formatTime(instant, timeZone)}`,
      formatAxisHour: minute => formatHour(minute, uses24Hours),
      formatRange: (from, to, timeZone) =>
        from === to ? formatTime(to, timeZone) : `${formatTime(from, timeZone)} – ${formatTime(to, timeZone)}`
    }
  }, [uses24Hours, today])
}
