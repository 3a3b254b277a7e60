import {Cancel} from '@utility/Cancel'

export interface Clock {
  /** Unix milliseconds. Not monotonic: it follows changes to the device clock. */
  now: () => number
  /** Returns the device's IANA time zone. */
  getTimeZone: () => string
  /** `delayMs` is monotonic time, unaffected by changes to `now`. */
  setTimeout: (delayMs: number, callback: () => void) => Cancel
}
