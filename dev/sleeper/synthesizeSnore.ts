import {createBiquad} from '@analysis/signal/createBiquad'

import {scaleToLevel} from './scaleToLevel'

interface Snore {
  seconds: number
  pitchHz: number
  levelDb: number
}

const THROAT_HZ = 220
const MOUTH_HZ = 900
const MOUTH_GAIN = 0.12
const AIR_GAIN = 0.25
const PITCH_JITTER = 0.12
const PITCH_RISE = 0.15

/** One snore: the soft palate's uneven flutter and some rushing air, shaped by throat and mouth, swelling and fading. */
export const synthesizeSnore = (
  {seconds, pitchHz, levelDb}: Snore,
  sampleRate: number,
  random: () => number
): Int16Array => {
  const throat = createBiquad('bandpass', THROAT_HZ, sampleRate, 1.2)
  const mouth = createBiquad('bandpass', MOUTH_HZ, sampleRate, 2)

  let phase = 0
  let flapHz = pitchHz

  const wave = new Float32Array(Math.round(seconds * sampleRate)).map((_, index, {length}) => {
    const airflow = Math.sin((Math.PI * index) / length)

    phase += flapHz / sampleRate

    if (phase >= 1) {
      phase -= 1
      flapHz = pitchHz * (1 + PITCH_RISE * airflow + PITCH_JITTER * (random() - 0.5))
    }

    const source = 0.5 - phase + AIR_GAIN * (random() - 0.5)

    return airflow * (throat(source) + MOUTH_GAIN * mouth(source))
  })

  return scaleToLevel(wave, levelDb)
}
