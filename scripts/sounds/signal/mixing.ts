import {type Audio, rms, toSamples} from './audio'
import {toGain} from './decibels'

export type Layer = [audio: Audio, levelDb: number]

/** Adds a sound to a loop in place. What runs past the end comes round to the start. */
export const mixInto = (loop: Audio, sound: Audio, atSec: number, gain = 1): void => {
  const start = toSamples(atSec)

  for (let index = 0; index < sound.length; index++) loop[(start + index) % loop.length] += sound[index] * gain
}

/** Plays sounds at once, for as long as the longest lasts. */
export const together = (...sounds: Audio[]): Audio => {
  const mix = new Float64Array(Math.max(...sounds.map(sound => sound.length)))

  sounds.forEach(sound => mixInto(mix, sound, 0))

  return mix
}

/** Mixes loops of one length, each at the average level named, however loud it came. */
export const blend = (...layers: Layer[]): Audio => {
  const mix = new Float64Array(layers[0][0].length)

  layers.forEach(([audio, levelDb]) => mixInto(mix, audio, 0, toGain(levelDb) / rms(audio)))

  return mix
}
