import {analyseNight} from '@analysis/night/analyseNight'
import {findSnoreMinutes} from '@analysis/snoring/findSnoreMinutes'
import {EPOCH_MS, MAX_NIGHT_EPOCHS} from '@constants/time'
import {toEpochColumns} from '@data/converters/toEpochColumns'
import {Epoch} from '@data/models/Epoch'
import {NightRecord} from '@data/models/Night'
import {OpenNight} from '@data/models/OpenNight'
import {clamp} from '@utility/clamp'
import {getLocalDate, toIso} from '@utility/wallClock'

interface NightEnding {
  at: number
  wasInterrupted: boolean
}

/** Packs and analyses a night that has ended. */
export const completeNight = (night: OpenNight, rows: Epoch[], {at, wasInterrupted}: NightEnding): NightRecord => {
  const {id, alarm, soundscapeId, startAt, timeZone, wokeAt} = night
  const endAt = clamp(at, startAt, startAt + MAX_NIGHT_EPOCHS * EPOCH_MS)
  const epochs = toEpochColumns(rows, Math.round((endAt - startAt) / EPOCH_MS))

  return {
    id,
    state: 'completed',
    startAt: toIso(startAt),
    endAt: toIso(endAt),
    timeZone,
    date: getLocalDate(endAt, timeZone),
    alarmTime: alarm?.time ?? null,
    smartWindowMin: alarm?.windowMin ?? 0,
    wokeAt: wokeAt === null ? null : toIso(wokeAt),
    wasInterrupted,
    ...analyseNight(epochs.activity),
    snoreMin: findSnoreMinutes(epochs.snores)?.length ?? null,
    mood: null,
    tags: [],
    note: '',
    heartRateId: null,
    soundscapeId,
    updatedAt: toIso(endAt),
    epochs
  }
}
