import {range} from 'd3-array'

import {type Audio, createSilence, type Renderer} from '../dsp/audio'
import type {Random} from '../dsp/createRandom'
import {toGain} from '../dsp/decibels'
import {addToLoop} from '../dsp/mixing'

interface EventDistribution {
  rateHz: number
  /** Levels are uniform in [-`spreadDb`, 0] dB. The upper bound prevents outliers that would reveal the repetition. */
  spreadDb: number
  /** Maximum delay from a regular grid, in grid intervals. If omitted, onsets are uniform over the loop. */
  jitter?: number
  /** Time of the first grid point. */
  offsetSec?: number
}

/** Builds a loop from randomly timed events, calling `renderEvent` once for each. */
export const scatterEvents = (
  durationSec: number,
  {rateHz, spreadDb, jitter, offsetSec = 0}: EventDistribution,
  renderEvent: Renderer,
  random: Random
): Audio => {
  const loop = createSilence(durationSec)
  const eventCount = Math.round(durationSec * rateHz)

  for (const index of range(eventCount)) {
    const startSec = offsetSec + ((index + random(0, jitter ?? eventCount)) * durationSec) / eventCount

    addToLoop(loop, renderEvent(random), startSec, toGain(random(-spreadDb, 0)))
  }

  return loop
}
