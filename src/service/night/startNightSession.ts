import {isWakeMoment} from '@analysis/smartWake/isWakeMoment'
import {EPOCH_MS, MAX_NIGHT_EPOCHS, SECOND_MS} from '@constants/time'
import {toEpochColumns} from '@data/converters/toEpochColumns'
import {Epoch} from '@data/models/Epoch'
import {OpenNight} from '@data/models/OpenNight'

import {startInterval} from '../clock/timers'
import {Services} from '../Services'
import {advanceNight, isInSmartWindow, NightEvent} from './advanceNight'
import {NightOutputs} from './createNightOutputs'
import {NightWriter} from './createNightWriter'
import {getLastEpochEnd} from './nightExpiry'
import {StoredNight} from './readOpenNights'
import {startRecorder} from './startRecorder'
import {startSensorWatchdog} from './startSensorWatchdog'

export interface ActiveNight {
  night: OpenNight
  epochs: Epoch[]
  isSensing: boolean
}

interface SessionOptions {
  writer: NightWriter
  setOutputs: NightOutputs
  onChange: (state: ActiveNight) => void
  /** Called when a night with no alarm reaches `MAX_NIGHT_EPOCHS`. */
  onMaxDuration: () => void
}

export interface NightSession {
  state: () => ActiveNight
  dispatch: (event: NightEvent) => void
  /** Stops sensing, and returns the night with its last epoch closed. */
  stop: () => StoredNight
}

/** Drives the state machine from the clock and the sensors. It awaits no service, so none can delay the alarm. */
export const startNightSession = (services: Services, stored: StoredNight, options: SessionOptions): NightSession => {
  const {appState, clock, motion} = services
  const {writer, onMaxDuration, onChange, setOutputs} = options
  let state: ActiveNight = {...stored, isSensing: stored.night.usesMotion}
  let tickedAt = getLastEpochEnd(stored.night, stored.epochs)

  const getEpochIndex = (instant: number): number => Math.floor((instant - state.night.startAt) / EPOCH_MS)
  const isRinging = (): boolean => state.night.phase.name === 'ringing'
  const recorder = state.isSensing
    ? startRecorder(motion, getEpochIndex(Math.max(tickedAt, clock.now())), isRinging)
    : null

  const applyOutputs = (): void => setOutputs(state.night, recorder?.addAudioSamples)

  const updateState = (change: Partial<ActiveNight>): void => {
    state = {...state, ...change}
    onChange(state)
  }

  const dispatch = (event: NightEvent): void => {
    const night = advanceNight(state.night, event, clock.now())

    if (night === state.night) return

    setOutputs(night, recorder?.addAudioSamples)
    writer.writeState(night)
    updateState({night})
  }

  const closeEpoch = (nextIndex: number): Epoch | null => {
    const epoch = recorder?.advanceToEpoch(nextIndex) ?? null

    if (epoch) {
      writer.writeEpoch(epoch)
      updateState({epochs: [...state.epochs, epoch]})
    }

    return epoch
  }

  const handleTick = (): void => {
    const now = clock.now()
    const lastIndex = getEpochIndex(tickedAt)

    if (now < tickedAt) dispatch({type: 'clockSetBack', byMs: tickedAt - now})
    tickedAt = now
    dispatch({type: 'tick'})

    const index = getEpochIndex(now)

    if (index === lastIndex) return

    dispatch({type: 'timeZoneChecked', timeZone: clock.getTimeZone()})

    if (closeEpoch(index) && isInSmartWindow(state.night, now)) {
      if (isWakeMoment(toEpochColumns(state.epochs, index).activity)) dispatch({type: 'lightSleepDetected'})
    }

    if (!state.night.alarm && index >= MAX_NIGHT_EPOCHS) onMaxDuration()
  }

  const cancels = [startInterval(clock, SECOND_MS, handleTick), appState.subscribe(applyOutputs)]

  if (recorder)
    cancels.push(
      recorder.stop,
      startSensorWatchdog(services, recorder, isSensing => updateState({isSensing}))
    )

  dispatch({type: 'relaunched'})
  dispatch({type: 'tick'})
  applyOutputs()
  writer.writeState(state.night)
  onChange(state)

  return {
    state: () => state,
    dispatch,

    stop: () => {
      cancels.forEach(cancel => cancel())
      closeEpoch(Infinity)
      setOutputs(null)

      return state
    }
  }
}
