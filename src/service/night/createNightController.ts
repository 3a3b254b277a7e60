import {NightRecord} from '@data/models/Night'
import {NightConfig} from '@data/models/OpenNight'

import {AudioSession} from '../audio/createAudioSession'
import {createRetrier} from '../clock/createRetrier'
import {Services} from '../Services'
import {completeNight} from './completeNight'
import {createNightOutputs} from './createNightOutputs'
import {createNightWriter, NightWriter} from './createNightWriter'
import {createOpenNight} from './createOpenNight'
import {isNightExpired, getLastEpochEnd} from './nightExpiry'
import {readOpenNights, StoredNight} from './readOpenNights'
import {ActiveNight, startNightSession, NightSession} from './startNightSession'
import {runWithTimeout} from '../clock/timers'

// On resume from suspension, a tick can start the alarm just before the foreground event arrives.
const RESUME_RACE_MS = 3000
// Hanging storage must not keep the night's screen open.
const SAVE_TIMEOUT_MS = 3000

type EndReason = 'saved' | 'discarded' | 'interrupted'

export interface NightResult {
  endReason: EndReason
  /** Null if no night was saved. */
  nightId: string | null
  /** False while the database write fails. `onEnd` is called again once a retry succeeds. */
  isStored: boolean
}

interface Listeners {
  onChange: (activeNight: ActiveNight | null) => void
  onEnd: (result: NightResult) => void
}

interface NightController {
  /** Call at launch. Resumes, rings or saves any night that was left open. */
  recoverNight: () => Promise<boolean>
  startNight: (config: NightConfig) => void
  snoozeAlarm: () => void
  endNight: (endReason: EndReason) => Promise<void>
}

const toRecord = ({night, epochs}: StoredNight, endReason: EndReason, now: number): NightRecord | null => {
  if (endReason === 'saved') {
    const at = night.phase.name === 'ringing' ? night.phase.since : now

    return completeNight(night, epochs, {at, wasInterrupted: false})
  }

  if (endReason === 'discarded' || epochs.length === 0) return null

  return completeNight(night, epochs, {at: getLastEpochEnd(night, epochs), wasInterrupted: true})
}

/** Manages the lifecycle of at most one night session. */
export const createNightController = (
  services: Services,
  audio: AudioSession,
  {onEnd, onChange}: Listeners
): NightController => {
  const {appState, clock, database} = services
  const setOutputs = createNightOutputs(services, audio)
  let current: {session: NightSession; writer: NightWriter} | null = null
  const seenIds = new Set<string>()

  const openWriter = ({night}: StoredNight): NightWriter => {
    seenIds.add(night.id)

    return createNightWriter(services, night.id)
  }

  const finaliseNight = async (stored: StoredNight, writer: NightWriter, endReason: EndReason): Promise<void> => {
    const record = toRecord(stored, endReason, clock.now())
    const reportResult = (isStored: boolean): void => onEnd({endReason, nightId: record?.id ?? null, isStored})

    const isStored = await runWithTimeout(clock, SAVE_TIMEOUT_MS, () => writer.close(record, () => reportResult(true)))

    if (!isStored) reportResult(false)
  }

  const endNight = async (endReason: EndReason): Promise<void> => {
    if (!current) return

    const {session, writer} = current

    current = null
    await finaliseNight(session.stop(), writer, endReason)
    if (!current) onChange(null)
  }

  const startSession = (stored: StoredNight): void => {
    const writer = openWriter(stored)
    const onMaxDuration = (): void => void endNight('saved')

    current = {writer, session: startNightSession(services, stored, {writer, setOutputs, onChange, onMaxDuration})}
  }

  appState.subscribe(isActive => {
    if (!isActive || !current) return

    const {night, epochs} = current.session.getState()
    const hasBeenRinging = night.phase.name === 'ringing' && clock.now() - night.phase.since > RESUME_RACE_MS

    if (!hasBeenRinging && isNightExpired(night, epochs, clock.now())) void endNight('interrupted')
  })

  return {
    endNight,
    snoozeAlarm: () => current?.session.dispatch({type: 'snoozed'}),

    startNight: config => {
      if (!current) startSession({night: createOpenNight(config, clock.now(), clock.getTimeZone()), epochs: []})
    },

    recoverNight: createRetrier(clock, async () => {
      for (const stored of await readOpenNights(database, clock.getTimeZone())) {
        if (seenIds.has(stored.night.id)) continue

        if (!current && !isNightExpired(stored.night, stored.epochs, clock.now())) startSession(stored)
        else await finaliseNight(stored, openWriter(stored), 'interrupted')
      }

      if (!current) setOutputs(null)
    })
  }
}
