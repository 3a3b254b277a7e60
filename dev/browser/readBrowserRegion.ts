import {Region} from '@service/device/Device'

type LocaleWithWeek = Intl.Locale & {getWeekInfo?: () => {firstDay: number}}

/** Derives the region from `navigator.language`, since the web build of expo-localization returns null for it. */
export const readBrowserRegion = (): Region => ({
  uses24Hours: !new Intl.DateTimeFormat(navigator.language, {hour: 'numeric'}).resolvedOptions().hour12,
  firstWeekday: ((new Intl.Locale(navigator.language) as LocaleWithWeek).getWeekInfo?.().firstDay ?? 1) % 7
})
