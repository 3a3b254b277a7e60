import {sum} from 'd3-array'

import {type Audio, type Curve, FULL_TURN, HIGHEST_PARTIAL_HZ, render, SAMPLE_RATE_HZ} from './audio'

/** A steady tone whose pitch may move. `harmonics` are the levels of the fundamental and its multiples. */
export const tone = (seconds: number, hzAt: Curve, harmonics: number[] = [1]): Audio => {
  const audible = harmonics.slice(0, Math.floor(HIGHEST_PARTIAL_HZ / hzAt(seconds / 2)))

  let phase = 0

  return render(seconds, time => {
    phase += (FULL_TURN * hzAt(time)) / SAMPLE_RATE_HZ

    return sum(audible, (level, index) => level * Math.sin((index + 1) * phase))
  })
}
