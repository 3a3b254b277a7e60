import type {Audio} from '../dsp/audio'
import type {Random} from '../dsp/createRandom'
import {createHighpass, type Filter, filterLoop} from '../dsp/filters'
import {renderGaussianNoise} from '../dsp/noise'

const HIGHPASS_CUTOFF_HZ = 40

// The corner frequency is about 120 Hz. A lower one would leave almost no energy in a phone speaker's band.
const BROWN_POLE = 0.97

const createLeakyIntegrator = (pole: number): Filter => {
  let output = 0

  return input => {
    output = pole * output + input

    return output
  }
}

/** Paul Kellet's three-pole approximation of a -3 dB per octave slope. */
const createPinkFilter = (): Filter => {
  const [filterLow, filterMid, filterHigh] = [0.99765, 0.963, 0.57].map(createLeakyIntegrator)

  return input =>
    0.099046 * filterLow(input) + 0.2965164 * filterMid(input) + 1.0526913 * filterHigh(input) + 0.1848 * input
}

export const renderWhiteNoise = (durationSec: number, random: Random): Audio =>
  filterLoop(renderGaussianNoise(durationSec, random), createHighpass(HIGHPASS_CUTOFF_HZ))

export const renderPinkNoise = (durationSec: number, random: Random): Audio =>
  filterLoop(renderWhiteNoise(durationSec, random), createPinkFilter())

export const renderBrownNoise = (durationSec: number, random: Random): Audio =>
  filterLoop(renderWhiteNoise(durationSec, random), createLeakyIntegrator(BROWN_POLE))
