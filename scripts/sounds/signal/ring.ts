import {type Audio, FULL_TURN, HIGHEST_PARTIAL_HZ, SAMPLE_RATE_HZ, shape, silence, toSamples} from './audio'
import {ease} from './curves'

/** One partial of a ringing body. It falls by 60 dB over `decaySec`. */
export type Mode = [ratio: number, level: number, decaySec: number]

const FADED_SHARE = 0.1

/** The sound of something struck or plucked, as a sum of dying sine waves. */
export const ring = (hz: number, modes: Mode[], attackSec: number): Audio => {
  const seconds = Math.max(...modes.map(([, , decaySec]) => decaySec))
  const audio = silence(seconds)

  for (const [ratio, level, decaySec] of modes) {
    if (hz * ratio > HIGHEST_PARTIAL_HZ) continue

    // A two-pole resonator gives each sample from the last two, far faster than a sine and a power.
    const angle = (FULL_TURN * hz * ratio) / SAMPLE_RATE_HZ
    const radius = 1000 ** (-1 / toSamples(decaySec))
    const feedback = 2 * radius * Math.cos(angle)

    let previous = 0
    let current = level * radius * Math.sin(angle)

    for (let index = 1; index < audio.length; index++) {
      const next = feedback * current - radius * radius * previous

      audio[index] += current
      previous = current
      current = next
    }
  }

  return shape(audio, time => ease(time / attackSec) * ease((1 - time / seconds) / FADED_SHARE))
}
