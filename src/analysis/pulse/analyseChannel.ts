import {MAX_BPM, MIN_BPM} from '@data/models/Pulse'
import {clamp} from '@utility/clamp'

import {estimateRhythm, type Rhythm} from './estimateRhythm'
import {hasInterference} from './hasInterference'
import {hasSubharmonic} from './hasSubharmonic'
import {SINUSOIDAL_ABOVE_BPM} from './pulseBand'
import type {PulseResult} from './PulseResult'
import type {ChannelSignal} from './resampleChannel'

const HIGH_RELATIVE_AMPLITUDE = 0.012
const HIGH_TEMPLATE_CORRELATION = 0.96
const HIGH_AUTOCORRELATION = 0.9
const HIGH_SINUSOIDAL_AUTOCORRELATION = 0.8
// A rate at MIN_BPM or MAX_BPM may be measured just outside the range.
const RANGE_TOLERANCE_BPM = 2

const hasHighQuality = ({bpm, templateCorrelation, autocorrelation}: Rhythm): boolean =>
  bpm > SINUSOIDAL_ABOVE_BPM
    ? templateCorrelation >= HIGH_TEMPLATE_CORRELATION && autocorrelation >= HIGH_SINUSOIDAL_AUTOCORRELATION
    : templateCorrelation >= HIGH_TEMPLATE_CORRELATION || autocorrelation >= HIGH_AUTOCORRELATION

/** Returns the result for one colour channel. `otherChannel` is used only to detect interference. */
export const analyseChannel = (
  channel: ChannelSignal,
  otherChannel: ChannelSignal,
  relativeAmplitude: number
): PulseResult => {
  const rhythm = estimateRhythm(channel.slopes, channel.frameGaps)
  const isDistorted = typeof rhythm === 'string' ? rhythm !== 'irregular' : !hasHighQuality(rhythm)

  // Sensor noise is too small to distort a high-amplitude signal, so the distortion is a motion artefact.
  if (isDistorted && relativeAmplitude > HIGH_RELATIVE_AMPLITUDE) return {bpm: null, reason: 'movement'}
  if (typeof rhythm === 'string') return {bpm: null, reason: rhythm}

  const bpm = clamp(rhythm.bpm, MIN_BPM, MAX_BPM)
  const isOutOfRange = Math.abs(bpm - rhythm.bpm) > RANGE_TOLERANCE_BPM

  if (isOutOfRange || hasSubharmonic(rhythm, channel.values) || hasInterference(rhythm, channel, otherChannel)) {
    return {bpm: null, reason: 'ambiguous'}
  }

  return {bpm: Math.round(bpm * 10) / 10, reason: null}
}
