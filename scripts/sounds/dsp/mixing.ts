import {applyGain, type Audio, measureRms, toSamples} from './audio'
import {toGain} from './decibels'

export type Layer = [audio: Audio, levelDb: number]

/** Adds `audio` to `loop` in place. Samples past the end of `loop` wrap to its start. */
export const addToLoop = (loop: Audio, audio: Audio, startSec: number, gain = 1): void => {
  const startIndex = toSamples(startSec)

  for (let index = 0; index < audio.length; index++) loop[(startIndex + index) % loop.length] += audio[index] * gain
}

/** The result has the length of the longest signal. */
export const sumSignals = (...signals: Audio[]): Audio => {
  const mix = new Float64Array(Math.max(...signals.map(signal => signal.length)))

  signals.forEach(signal => addToLoop(mix, signal, 0))

  return mix
}

/** Sums layers of equal length, each normalised to an RMS level of its `levelDb`. */
export const mixLayers = (...layers: Layer[]): Audio =>
  sumSignals(...layers.map(([audio, levelDb]) => applyGain(audio, toGain(levelDb) / measureRms(audio))))
