import {getNextAlarmTime} from '@analysis/alarm/alarmTime'
import {EPOCH_MS, HOUR_MS, MINUTE_MS, SECOND_MS} from '@constants/time'
import {OpenNight} from '@data/models/OpenNight'
import {AppDependencies} from '@store/createStores'

import {VirtualClock} from '../fakes/createVirtualClock'
import {Simulation} from '../fakes/simulation'

const DEFAULT_NIGHT_MS = 8 * HOUR_MS
const YIELD_INTERVAL_MS = 5 * MINUTE_MS
const WINDOW_SPEED = 120

export interface TimeControls {
  /** Advances the clock by `ms`, running all timers. Stops early when the alarm starts or stops ringing. */
  advanceTime: (ms: number) => Promise<void>
  /** Shifts the clock forward to one night's duration before the next alarm. */
  goToBedtime: () => Promise<void>
  skipToWakeWindow: () => Promise<void>
  /** Reloads the page with the clock shifted by `ms`, which simulates a killed process. */
  closeAppFor: (ms: number) => void
}

export const createTimeControls = (
  {stores}: AppDependencies,
  simulation: Simulation,
  clock: VirtualClock
): TimeControls => {
  const getCurrentNight = (): OpenNight | undefined => stores.night.getState().activeNight?.night
  const isRinging = (): boolean => getCurrentNight()?.phase.name === 'ringing'

  const advanceTime = async (ms: number): Promise<void> => {
    const until = clock.now() + ms
    const wasRinging = isRinging()

    for (let steps = 1; clock.now() < until && isRinging() === wasRinging; steps++) {
      clock.advance(Math.min(SECOND_MS, until - clock.now()))
      // Yield to the event loop, so that rendering and database writes can run.
      if (steps % (YIELD_INTERVAL_MS / SECOND_MS) === 0) await new Promise(resolve => setTimeout(resolve))
    }
  }

  // Audio plays in real time, so the clock returns to speed 1 at each phase change.
  stores.night.subscribe(({activeNight}, previous) => {
    if (previous.activeNight && activeNight?.night.phase !== previous.activeNight.night.phase)
      simulation.setState({speed: 1})
  })

  return {
    advanceTime,

    goToBedtime: () => {
      const recordedEpochs = simulation.getState().recordedNight?.activity.length
      const nightMs = recordedEpochs ? recordedEpochs * EPOCH_MS : DEFAULT_NIGHT_MS
      const alarmAt = getNextAlarmTime(
        stores.settings.getState().settings.alarmTime,
        clock.now() + nightMs,
        clock.getTimeZone()
      )

      clock.shift(alarmAt - nightMs - clock.now())

      return stores.device.getState().actions.refresh()
    },

    skipToWakeWindow: async () => {
      const {alarm, phase} = getCurrentNight() ?? {}

      if (phase?.name === 'snoozed') return advanceTime(phase.until - clock.now())
      if (!alarm) return advanceTime(DEFAULT_NIGHT_MS)

      await advanceTime(alarm.dueAt - alarm.windowMin * MINUTE_MS - clock.now())
      if (!isRinging()) simulation.setState({speed: WINDOW_SPEED})
    },

    closeAppFor: ms => {
      window.addEventListener('pagehide', () => clock.shift(ms))
      location.reload()
    }
  }
}
