import {EPOCH_MS, MAX_NIGHT_EPOCHS, MINUTE_MS, SECOND_MS} from '@constants/time'
import {EpochSeries, MotionSample} from '@data/models/Epoch'
import {Clock} from '@service/clock/Clock'
import {startInterval} from '@service/clock/timers'
import {MotionSensor} from '@service/motion/MotionSensor'

import {Simulation, SimulationState} from './simulation'
import {simulateActivity} from '../sleeper/simulateActivity'
import {toMotionSamples} from '../sleeper/toMotionSamples'

const EPOCH_SEC = EPOCH_MS / SECOND_MS

const getActivitySeries = ({recordedNight, sleeper}: SimulationState, seed: number): EpochSeries =>
  recordedNight?.activity ?? (sleeper === 'still' ? [0] : simulateActivity({seed, sleeper, epochs: MAX_NIGHT_EPOCHS}))

/** Emits accelerometer samples for the simulated sleeper. As on Android, it emits none in the background. */
export const createFakeMotionSensor = (simulation: Simulation, clock: Clock): MotionSensor => ({
  subscribe: onSample => {
    const seed = Math.floor(clock.now() / (10 * MINUTE_MS))
    let cached: {source: unknown; activity: EpochSeries} | undefined
    let samples: MotionSample[] = []
    let second = 0

    const sampleEpoch = (state: SimulationState): MotionSample[] => {
      const source = state.recordedNight ?? state.sleeper

      if (cached?.source !== source) cached = {source, activity: getActivitySeries(state, seed)}

      const activity = cached.activity[(second / EPOCH_SEC) % cached.activity.length]

      return activity === null ? [] : toMotionSamples(activity, second)
    }

    return startInterval(clock, SECOND_MS, () => {
      const state = simulation.getState()

      if (state.isInBackground || state.deniedPermissions.includes('motion')) return
      if (second % EPOCH_SEC === 0) samples = sampleEpoch(state)

      const perSecond = samples.length / EPOCH_SEC
      const from = (second++ % EPOCH_SEC) * perSecond

      samples.slice(from, from + perSecond).forEach(onSample)
    })
  }
})
