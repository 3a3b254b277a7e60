import {MINUTE_MS, SECOND_MS} from '@constants/time'
import {Microphone} from '@service/audio/Audio'
import {Clock} from '@service/clock/Clock'
import {startInterval} from '@service/clock/timers'
import {Cancel} from '@utility/Cancel'

import {Simulation} from './simulation'
import {createBedroomSound} from '../sleeper/createBedroomSound'

const SAMPLE_RATE = 8000
const SNORING_EPISODE = {periodMin: 130, durationMin: 8}

export const createFakeMicrophone = (simulation: Simulation, clock: Clock): Microphone => {
  let cancel: Cancel | undefined

  return {
    blocksPlayback: true,
    stop: async () => cancel?.(),

    start: async onSamples => {
      const generateSamples = createBedroomSound({seed: 1, sampleRate: SAMPLE_RATE})

      cancel = startInterval(clock, SECOND_MS, () => {
        const isInEpisode = (clock.now() / MINUTE_MS) % SNORING_EPISODE.periodMin < SNORING_EPISODE.durationMin

        onSamples(generateSamples(1, isInEpisode && simulation.getState().snores), SAMPLE_RATE)
      })
    }
  }
}
