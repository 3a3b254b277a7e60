import {range} from 'd3-array'

import {parseBar} from './parseBar'
import {type Cue, recordTake} from './recordTake'
import type {Part, Tune} from './Tune'
import type {Audio} from '../signal/audio'
import type {Random} from '../signal/createRandom'
import {toGain} from '../signal/decibels'

const PLAYER_LOOSE_SEC = 0.009
const UNEVEN_DB = 0.7
const WEAK_BEAT_DB = -1
const OFFBEAT_DB = -2.5

const accentDb = (step: number, stepsPerBeat: number): number => {
  if (step === 0) return 0

  return step % stepsPerBeat === 0 ? WEAK_BEAT_DB : OFFBEAT_DB
}

export const playTune = (tune: Tune, random: Random): Audio => {
  const {beatsPerMinute, beatsPerBar, stepsPerBeat, swing = 0, looseSec = PLAYER_LOOSE_SEC, room, parts} = tune
  const beatSec = 60 / beatsPerMinute
  const stepsPerBar = beatsPerBar * stepsPerBeat
  const barCount = Math.max(...parts.map(part => part.bars.length))

  const timeOf = (bar: number, step: number): number =>
    ((bar * stepsPerBar + step + (step % 2) * swing) * beatSec) / stepsPerBeat

  const playBar = ({instrument, levelDb, bars}: Part, bar: number): Cue[] =>
    parseBar(bars[bar % bars.length], stepsPerBar).map(({hz, step, heldSteps}) => ({
      sound: instrument(hz, timeOf(bar, step + heldSteps) - timeOf(bar, step), random),
      atSec: timeOf(bar, step) + (bar + step === 0 ? 0 : random(0, looseSec)),
      gain: toGain(levelDb + accentDb(step, stepsPerBeat) + random(-UNEVEN_DB, UNEVEN_DB))
    }))

  const cues = parts.flatMap(part => range(barCount).flatMap(bar => playBar(part, bar)))

  return recordTake(cues, {seconds: timeOf(barCount, 0), fadeSec: beatSec / 3, room})
}
