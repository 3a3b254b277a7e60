import {getCalendars, Weekday} from 'expo-localization'

import {Region} from './Device'

export const readRegion = (): Region => {
  const [{uses24hourClock, firstWeekday}] = getCalendars()

  return {uses24Hours: uses24hourClock ?? true, firstWeekday: (firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY}
}
