import {range} from 'd3-array'

import {type Clip, mixAlarm} from './mixAlarm'
import {parseBar} from './parseBar'
import type {Part, Tune} from './Tune'
import type {Audio} from '../dsp/audio'
import type {Random} from '../dsp/createRandom'
import {toGain} from '../dsp/decibels'

const DEFAULT_JITTER_SEC = 0.009
const LEVEL_JITTER_DB = 0.7
const WEAK_BEAT_DB = -1
const OFFBEAT_DB = -2.5

const getAccentDb = (step: number, stepsPerBeat: number): number => {
  if (step === 0) return 0

  return step % stepsPerBeat === 0 ? WEAK_BEAT_DB : OFFBEAT_DB
}

export const renderTune = (tune: Tune, random: Random): Audio => {
  const {beatsPerMinute, beatsPerBar, stepsPerBeat, swing = 0, jitterSec = DEFAULT_JITTER_SEC, reverb, parts} = tune
  const beatSec = 60 / beatsPerMinute
  const stepsPerBar = beatsPerBar * stepsPerBeat
  const barCount = Math.max(...parts.map(part => part.bars.length))

  const getTimeSec = (barIndex: number, step: number): number =>
    ((barIndex * stepsPerBar + step + (step % 2) * swing) * beatSec) / stepsPerBeat

  const renderBar = ({instrument, levelDb, bars}: Part, barIndex: number): Clip[] =>
    parseBar(bars[barIndex % bars.length], stepsPerBar).map(({hz, step, durationSteps}) => {
      const onsetSec = getTimeSec(barIndex, step)

      return {
        audio: instrument.renderNote(hz, getTimeSec(barIndex, step + durationSteps) - onsetSec, random),
        // Jitter on the first note would add a silent lead-in.
        startSec: onsetSec === 0 ? 0 : onsetSec + random(0, jitterSec),
        gain: toGain(levelDb + getAccentDb(step, stepsPerBeat) + random(-LEVEL_JITTER_DB, LEVEL_JITTER_DB))
      }
    })

  const clips = parts.flatMap(part => range(barCount).flatMap(barIndex => renderBar(part, barIndex)))

  return mixAlarm(clips, {durationSec: getTimeSec(barCount, 0), fadeOutSec: beatSec / 3, reverb})
}
