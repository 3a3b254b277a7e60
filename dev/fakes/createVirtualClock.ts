import {least} from 'd3-array'

import {Clock} from '@service/clock/Clock'

export interface VirtualClock extends Clock {
  /** Advances time by `ms`, running each timer at its deadline. */
  advance: (ms: number) => void
  /** Shifts `now` by `ms` without running timers, as a clock change or a process suspension does. */
  shift: (ms: number) => void
  setTimeZone: (timeZone: string) => void
}

export const createVirtualClock = (startAt: number, startZone: string): VirtualClock => {
  const timers = new Set<{dueMs: number; callback: () => void}>()
  let origin = startAt
  let elapsedMs = 0
  let timeZone = startZone

  return {
    now: () => origin + elapsedMs,
    getTimeZone: () => timeZone,
    shift: ms => {
      origin += ms
    },
    setTimeZone: zone => {
      timeZone = zone
    },

    setTimeout: (delayMs, callback) => {
      const timer = {dueMs: elapsedMs + delayMs, callback}

      timers.add(timer)

      return () => timers.delete(timer)
    },

    advance: ms => {
      const untilMs = elapsedMs + ms

      for (;;) {
        const next = least(timers, ({dueMs}) => dueMs)

        if (!next || next.dueMs > untilMs) break

        timers.delete(next)
        elapsedMs = next.dueMs
        next.callback()
      }

      elapsedMs = untilMs
    }
  }
}
