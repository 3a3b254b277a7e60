import {applyEnvelope, type Audio, toSeconds} from '../dsp/audio'
import type {Random} from '../dsp/createRandom'
import {createRandomLfo} from '../dsp/curves'
import {toGain} from '../dsp/decibels'

interface Modulation {
  depthDb: number
  intervalSec: number
}

/** Random amplitude modulation within ±`depthDb`, with a new target level every `intervalSec`. */
export const modulateLevel = (loop: Audio, {depthDb, intervalSec}: Modulation, random: Random): Audio => {
  const getLfoValue = createRandomLfo(toSeconds(loop.length), intervalSec, random)

  return applyEnvelope(loop, time => toGain(depthDb * getLfoValue(time)))
}
