import {applyEnvelope, type Audio, createSilence, MAX_PARTIAL_HZ, SAMPLE_RATE_HZ, toSamples, TWO_PI} from './audio'
import {easeCosine, getDecayGain} from './curves'

/** A partial at `ratio` times the fundamental frequency. It falls by 60 dB over `decaySec`. */
export interface Mode {
  ratio: number
  gain: number
  decaySec: number
}

const FADE_OUT_FRACTION = 0.1

/** Modal synthesis: a sum of exponentially decaying sinusoids. */
export const renderModes = (fundamentalHz: number, modes: Mode[], attackSec: number): Audio => {
  const durationSec = Math.max(...modes.map(({decaySec}) => decaySec))
  const audio = createSilence(durationSec)

  for (const {ratio, gain, decaySec} of modes) {
    if (fundamentalHz * ratio > MAX_PARTIAL_HZ) continue

    // A two-pole resonator avoids a Math.sin and a Math.pow call per sample.
    const poleAngle = (TWO_PI * fundamentalHz * ratio) / SAMPLE_RATE_HZ
    const poleRadius = getDecayGain(1 / toSamples(decaySec))
    const feedback = 2 * poleRadius * Math.cos(poleAngle)

    let previous = 0
    let current = gain * poleRadius * Math.sin(poleAngle)

    for (let index = 1; index < audio.length; index++) {
      const next = feedback * current - poleRadius * poleRadius * previous

      audio[index] += current
      previous = current
      current = next
    }
  }

  return applyEnvelope(
    audio,
    time => easeCosine(time / attackSec) * easeCosine((1 - time / durationSec) / FADE_OUT_FRACTION)
  )
}
