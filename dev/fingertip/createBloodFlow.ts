import {bisectRight} from 'd3-array'
import {randomNormal, randomUniform} from 'd3-random'

interface BloodFlowOptions {
  bpm: number
  durationSec: number
  hasSecondHump: boolean
  isIrregular: boolean
}

const BREATHING_SWAY = 0.03
const BEAT_JITTER = 0.012
const IRREGULAR_SPREAD = 0.45

const hump = (time: number, centre: number, rise: number, fall: number): number =>
  Math.exp(-0.5 * ((time - centre) / (time < centre ? rise : fall)) ** 2)

/** The blood in a fingertip, about 0 to 1: each beat is a steep upstroke, a slower fall and a reflected wave. */
export const createBloodFlow = (options: BloodFlowOptions, random: () => number): ((timeSec: number) => number) => {
  const between = (low: number, high: number): number => randomUniform.source(random)(low, high)()
  const jitter = randomNormal.source(random)(0, BEAT_JITTER)

  const periodSec = 60 / options.bpm
  const breathHz = between(0.18, 0.32)
  const onsets: number[] = []

  for (let onset = -between(1, 2) * periodSec; onset < options.durationSec + 2 * periodSec;) {
    const sway = BREATHING_SWAY * Math.sin(2 * Math.PI * breathHz * onset) + jitter()

    onsets.push(onset)
    onset += periodSec * (1 + (options.isIrregular ? between(-IRREGULAR_SPREAD, IRREGULAR_SPREAD) : sway))
  }

  // A slow heart mostly lengthens the rest between beats, not the beat.
  const beatSec = Math.min(periodSec, periodSec ** between(0.3, 1))
  const echoHeight = options.hasSecondHump ? between(0.55, 0.8) : between(0.2, 0.4)
  const echoAt = between(0.5, 0.62)
  const echoRise = between(0.08, 0.12)

  const beat = (phase: number): number =>
    hump(phase, 0.2, 0.07, 0.12) + echoHeight * hump(phase, echoAt, echoRise, 0.18)

  return (timeSec: number): number => {
    const next = bisectRight(onsets, timeSec)

    return onsets
      .slice(Math.max(0, next - 2), next + 1)
      .reduce((total, onset) => total + beat((timeSec - onset) / beatSec), 0)
  }
}
