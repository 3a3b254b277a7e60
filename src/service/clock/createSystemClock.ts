import {getCalendars} from 'expo-localization'

import {isTimeZone} from '@utility/wallClock'

import {Clock} from './Clock'

interface SystemClock extends Clock {
  /** Android pauses JS timers in the background, but still delivers audio status events, which call this. */
  runOverdueTimers: () => void
}

// The system can report an identifier that Intl rejects, which would make every time calculation throw.
const getTimeZone = (): string => {
  const [{timeZone}] = getCalendars()

  return timeZone && isTimeZone(timeZone) ? timeZone : Intl.DateTimeFormat().resolvedOptions().timeZone
}

export const createSystemClock = (): SystemClock => {
  const deadlines = new Map<() => void, number>()

  return {
    now: () => Date.now(),
    getTimeZone,

    setTimeout: (delayMs, callback) => {
      const cancelTimer = (): void => {
        clearTimeout(timeout)
        deadlines.delete(fireTimer)
      }

      const fireTimer = (): void => {
        cancelTimer()
        callback()
      }

      const timeout = setTimeout(fireTimer, delayMs)

      deadlines.set(fireTimer, performance.now() + delayMs)

      return cancelTimer
    },

    runOverdueTimers: () => {
      const elapsed = performance.now()

      for (const [fireTimer, deadline] of deadlines) if (deadline < elapsed) fireTimer()
    }
  }
}
