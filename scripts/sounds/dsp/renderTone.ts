import {sum} from 'd3-array'

import {type Audio, type Curve, MAX_PARTIAL_HZ, SAMPLE_RATE_HZ, sampleCurve, TWO_PI} from './audio'

/** Additive synthesis with a time-varying frequency. `harmonicGains` starts at the fundamental. */
export const renderTone = (durationSec: number, getFrequencyHz: Curve, harmonicGains: number[] = [1]): Audio => {
  const bandLimitedGains = harmonicGains.slice(0, Math.floor(MAX_PARTIAL_HZ / getFrequencyHz(durationSec / 2)))

  let phase = 0

  return sampleCurve(durationSec, time => {
    phase += (TWO_PI * getFrequencyHz(time)) / SAMPLE_RATE_HZ

    return sum(bandLimitedGains, (gain, index) => gain * Math.sin((index + 1) * phase))
  })
}
