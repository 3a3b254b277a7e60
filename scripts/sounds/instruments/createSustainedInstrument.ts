import type {Instrument} from './Instrument'
import {applyEnvelope, applyGain, type Curve, TWO_PI} from '../dsp/audio'
import {easeCosine} from '../dsp/curves'
import {toGain} from '../dsp/decibels'
import {sumSignals} from '../dsp/mixing'
import {renderBandNoise} from '../dsp/noise'
import {renderTone} from '../dsp/renderTone'

interface SustainedParameters {
  harmonicGains: number[]
  attackSec: number
  releaseSec: number
  /** Downward pitch offset at the onset, as a fraction of the frequency. */
  onsetBend?: number
  /** Peak deviation, as a fraction of the frequency. */
  vibratoDepth?: number
  /** Gain of the breath noise. */
  noiseGain?: number
  decayDbPerSec?: number
}

const VIBRATO_HZ = 5.2
const VIBRATO_FADE_IN_SEC = 0.45

export const createSustainedInstrument = ({
  harmonicGains,
  attackSec,
  releaseSec,
  onsetBend = 0,
  vibratoDepth = 0,
  noiseGain = 0,
  decayDbPerSec = 0
}: SustainedParameters): Instrument => ({
  renderNote: (hz, durationSec, random) => {
    const getPitchBend: Curve = time =>
      vibratoDepth * easeCosine(time / VIBRATO_FADE_IN_SEC) * Math.sin(TWO_PI * VIBRATO_HZ * time) -
      onsetBend * Math.exp(-time / attackSec)

    const tone = renderTone(durationSec, time => hz * (1 + getPitchBend(time)), harmonicGains)
    const breathNoise = applyGain(renderBandNoise(durationSec, [hz, 3 * hz], random), noiseGain)

    return applyEnvelope(
      sumSignals(tone, breathNoise),
      time =>
        easeCosine(time / attackSec) * toGain(-decayDbPerSec * time) * easeCosine((durationSec - time) / releaseSec)
    )
  }
})
