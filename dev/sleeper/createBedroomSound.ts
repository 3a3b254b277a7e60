import {range} from 'd3-array'
import {randomInt, randomLcg} from 'd3-random'

import {createBiquad} from '@analysis/signal/createBiquad'

import {scaleToLevel} from './scaleToLevel'
import {synthesizeSnore} from './synthesizeSnore'

interface BedroomOptions {
  seed: number
  sampleRate: number
  breathSec?: number
  pitchHz?: number
  snoreDb?: number
}

const BREATH_VARIANTS = 8
const ROOM_DB = 32
const RUMBLE_HZ = 300
const HISS_GAIN = 0.1
const SNORE_SHARE_OF_BREATH = 0.3

/** Gives the next stretch of a bedroom's sound at each call, by playing a few prepared breaths in random order. */
export const createBedroomSound = ({
  seed,
  sampleRate,
  breathSec = 4,
  pitchHz = 90,
  snoreDb = 56
}: BedroomOptions): ((seconds: number, isSnoring: boolean) => Int16Array) => {
  const random = randomLcg(seed)
  const pickVariant = randomInt.source(random)(BREATH_VARIANTS)
  const vary = (value: number, share: number): number => value * (1 + share * (2 * random() - 1))
  const rumble = createBiquad('lowpass', RUMBLE_HZ, sampleRate)
  const roomSample = (): number => rumble(random() - 0.5) + HISS_GAIN * (random() - 0.5)

  const breaths = range(BREATH_VARIANTS).map(() => {
    const length = Math.round(vary(breathSec, 0.1) * sampleRate)
    const quiet = scaleToLevel(new Float32Array(length).map(roomSample), ROOM_DB)
    const seconds = vary(breathSec * SNORE_SHARE_OF_BREATH, 0.2)
    const shape = {seconds, pitchHz: vary(pitchHz, 0.1), levelDb: vary(snoreDb, 0.05)}
    const snore = synthesizeSnore(shape, sampleRate, random)
    const snoring = quiet.slice()

    snoring.set(snore.map((sample, index) => sample + quiet[index]))

    return {quiet, snoring}
  })

  let breath = breaths[0]
  let position = 0

  return (seconds, isSnoring) => {
    const samples = new Int16Array(Math.round(seconds * sampleRate))

    for (let filled = 0; filled < samples.length;) {
      const source = isSnoring ? breath.snoring : breath.quiet
      const part = source.subarray(position, position + samples.length - filled)

      samples.set(part, filled)
      filled += part.length
      position = (position + part.length) % source.length

      if (position === 0) breath = breaths[pickVariant()]
    }

    return samples
  }
}
