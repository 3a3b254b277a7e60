import {type Audio, shape} from '../signal/audio'
import type {Random} from '../signal/createRandom'
import {swell} from '../signal/curves'
import type {Band} from '../signal/noise'
import {tone} from '../signal/tone'

const ONSET_SEC = 0.0008

/** Air caught in water rings for some dozens of cycles, and rises in pitch as it nears the surface. */
export const bubble =
  ([lowHz, highHz]: Band) =>
  (random: Random): Audio => {
    const hz = lowHz * (highHz / lowHz) ** random()
    const seconds = random(35, 75) / hz
    const rise = random(0.15, 0.7)

    return shape(
      tone(seconds, time => hz * (1 + (rise * time) / seconds)),
      swell(ONSET_SEC, seconds)
    )
  }
