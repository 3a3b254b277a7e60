import {scatter} from './textures'
import {type Audio, type Curve, shape} from '../signal/audio'
import type {Random} from '../signal/createRandom'
import {drift, glide} from '../signal/curves'
import {toGain} from '../signal/decibels'
import {blend} from '../signal/mixing'
import {noiseBand, noiseBurst} from '../signal/noise'
import {tone} from '../signal/tone'

/** Air sings round a branch, higher as the gust grows. Slow noise roughens the tone into a narrow band. */
const howl = (random: Random): Audio => {
  const seconds = random(5, 9)
  const hz = random(480, 820)
  const roughness = noiseBand(seconds, [2, 45], random)
  const whistle = tone(seconds, glide([hz, hz * random(1.15, 1.45), hz * random(1.1, 1.4), hz], seconds))

  return shape(
    whistle.map((sample, index) => sample * roughness[index]),
    glide([0, 1, 0], seconds)
  )
}

const leaf = (random: Random): Audio => noiseBurst([random(1800, 3500), 5500], 0.006, random(0.03, 0.09), random)

export const wind = (seconds: number, random: Random): Audio => {
  const gustAt = drift(seconds, 3.7, random)
  const flurryAt = drift(seconds, 0.8, random)
  const speedAt: Curve = time => 0.8 * gustAt(time) + 0.2 * flurryAt(time)

  // Higher layers follow the gusts more, so the wind brightens as it rises.
  const gusting = (loop: Audio, depthDb: number): Audio => shape(loop, time => toGain(depthDb * speedAt(time)))

  return blend(
    [gusting(noiseBand(seconds, [70, 300], random), 1.5), -4],
    [gusting(noiseBand(seconds, [380, 750], random), 5), 0],
    [gusting(noiseBand(seconds, [900, 1700], random), 9), -7],
    [gusting(scatter(seconds, {perSec: 0.4, spreadDb: 6, stray: 1}, howl, random), 6), -5],
    [gusting(scatter(seconds, {perSec: 90, spreadDb: 18}, leaf, random), 12), -16]
  )
}
