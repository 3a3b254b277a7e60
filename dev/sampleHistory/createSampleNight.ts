import {EPOCH_MS, EPOCHS_PER_MINUTE} from '@constants/time'
import {NightRecord} from '@data/models/Night'
import {completeNight} from '@service/night/completeNight'
import {createOpenNight} from '@service/night/createOpenNight'

import {simulateActivity} from '../sleeper/simulateActivity'

interface Options {
  seed: number
  sleeper: 'calm' | 'restless'
  minutes: number
  endAt: number
  timeZone: string
}

const NIGHT_CONFIG = {alarm: null, usesMotion: true, usesMicrophone: true, soundscapeId: null}

/** Simulates a night's epochs and runs the app's analysis on them. */
export const createSampleNight = ({seed, sleeper, minutes, endAt, timeZone}: Options): NightRecord => {
  const episodeEpochs = sleeper === 'restless' ? 36 : (seed % 4) * 8

  const epochs = simulateActivity({seed, sleeper, epochs: minutes * EPOCHS_PER_MINUTE}).map((activity, index) => {
    const isSnoring = (index + 200) % 330 < episodeEpochs

    return {index, activity, soundDb: isSnoring ? 49 : 32, snores: isSnoring ? 7 : 0}
  })

  return completeNight(createOpenNight(NIGHT_CONFIG, endAt - epochs.length * EPOCH_MS, timeZone), epochs, {
    at: endAt,
    wasInterrupted: false
  })
}
