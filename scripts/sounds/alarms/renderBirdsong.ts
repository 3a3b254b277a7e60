import {range} from 'd3-array'

import {type Clip, mixAlarm} from './mixAlarm'
import {HALL} from './reverbPresets'
import {applyEnvelope, type Audio, type Curve, TWO_PI} from '../dsp/audio'
import type {Random} from '../dsp/createRandom'
import {easeCosine, interpolatePoints} from '../dsp/curves'
import {toGain} from '../dsp/decibels'
import {renderTone} from '../dsp/renderTone'

interface Syllable {
  /** Evenly spaced points of the pitch contour. */
  contourHz: number[]
  durationSec: number
  restSec: number
  /** Peak deviation, as a fraction of the frequency. */
  vibratoDepth?: number
}

interface Bird {
  composeSong: (random: Random) => Syllable[]
  levelDb: number
  onsetsSec: number[]
}

const VIBRATO_HZ = 42
const HARMONIC_GAINS = [1, 0.07, 0.02]

/** Five random glides around 2 kHz, then three short syllables around 4 kHz. */
const composeBlackbirdSong = (random: Random): Syllable[] => [
  ...range(5).map(index => {
    const centreHz = random(1600, 2600)

    return {
      contourHz: range(3).map(() => centreHz * random(0.85, 1.18)),
      durationSec: random(0.12, 0.28),
      restSec: random(0.02, 0.07),
      vibratoDepth: index === 3 ? 0.05 : 0.004
    }
  }),
  ...range(3).map(() => ({
    contourHz: [random(3000, 3600), random(4200, 4800), 3200],
    durationSec: 0.055,
    restSec: 0.025
  }))
]

/** A descending, accelerating trill, then one long syllable. */
const composeChaffinchSong = (): Syllable[] => [
  ...range(13).map(index => ({
    contourHz: [5000 - 120 * index, 3500 - 90 * index],
    durationSec: 0.05,
    restSec: 0.05 - 0.002 * index
  })),
  {contourHz: [2600, 4400, 3600, 2300], durationSec: 0.22, restSec: 0, vibratoDepth: 0.03}
]

const composeGreatTitSong = (): Syllable[] =>
  range(4).flatMap(() => [
    {contourHz: [4000, 4400, 4300], durationSec: 0.09, restSec: 0.04},
    {contourHz: [3300, 3150], durationSec: 0.13, restSec: 0.1}
  ])

const composeCuckooSong = (): Syllable[] => [
  {contourHz: [680, 740, 710], durationSec: 0.17, restSec: 0.16},
  {contourHz: [580, 590, 570], durationSec: 0.3, restSec: 0}
]

const BIRDS: Bird[] = [
  {composeSong: composeBlackbirdSong, levelDb: 0, onsetsSec: [0, 3, 6.3, 9.1]},
  {composeSong: composeBlackbirdSong, levelDb: -14, onsetsSec: [1.4, 4.9, 7.6]},
  {composeSong: composeChaffinchSong, levelDb: -5, onsetsSec: [1.6, 7.8]},
  {composeSong: composeGreatTitSong, levelDb: -8, onsetsSec: [4.7, 9.5]},
  {composeSong: composeCuckooSong, levelDb: -11, onsetsSec: [2.2, 3.5, 4.8, 8.3]}
]

const renderSyllable = ({contourHz, durationSec, vibratoDepth = 0}: Syllable, detuneRatio: number): Audio => {
  const getContourHz = interpolatePoints(contourHz, durationSec)

  const getFrequencyHz: Curve = time =>
    getContourHz(time) * (detuneRatio + vibratoDepth * Math.sin(TWO_PI * VIBRATO_HZ * time))

  return applyEnvelope(
    renderTone(durationSec, getFrequencyHz, HARMONIC_GAINS),
    time => easeCosine(time / (0.2 * durationSec)) * easeCosine((durationSec - time) / (0.45 * durationSec))
  )
}

const renderSong = ({composeSong, levelDb}: Bird, onsetSec: number, random: Random): Clip[] => {
  let nextStartSec = onsetSec

  return composeSong(random).map(syllable => {
    const startSec = nextStartSec

    nextStartSec += syllable.durationSec + syllable.restSec

    return {audio: renderSyllable(syllable, random(0.99, 1.01)), startSec, gain: toGain(levelDb + random(-4, 0))}
  })
}

export const renderBirdsong = (random: Random): Audio => {
  const clips = BIRDS.flatMap(bird => bird.onsetsSec.flatMap(onsetSec => renderSong(bird, onsetSec, random)))

  return mixAlarm(clips, {durationSec: 11, fadeOutSec: 0.15, reverb: HALL})
}
