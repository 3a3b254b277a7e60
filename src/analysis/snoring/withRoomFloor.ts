import {quantile, range} from 'd3-array'

import {FRAME_SEC} from './createBandMeter'
import {findStretches} from './findStretches'
import {MAX_SNORE_SEC} from './isSnoreLike'
import type {FrameInRoom, SoundFrame, SoundPower} from './SoundFrame'

const FLOOR_QUANTILE = 0.1
const STEP_FRAMES = Math.round(1 / FRAME_SEC)
// Wide enough that a machine which starts or stops stays above the floor for longer than any snore.
const REACH_FRAMES = Math.round(6 / FRAME_SEC)
const DIGITAL_SILENCE_POWER = 0.1
const LOWEST_FLOOR_POWER = 1

const floorOf = (frames: SoundFrame[], key: keyof SoundPower): number =>
  Math.max(LOWEST_FLOOR_POWER, quantile(frames, FLOOR_QUANTILE, frame => frame[key]) ?? 0)

/** Gives each frame the quiet level of the seconds around it. Digital silence is no room, and is left out. */
export const withRoomFloor = (frames: SoundFrame[]): FrameInRoom[][] =>
  findStretches(frames, frame => frame.totalPower > DIGITAL_SILENCE_POWER).map(heard => {
    // A noise gate lets a snore through with none of the room around it.
    const isGated = heard.length < frames.length && heard.length * FRAME_SEC <= MAX_SNORE_SEC

    return range(0, heard.length, STEP_FRAMES).flatMap(from => {
      const to = from + STEP_FRAMES
      const around = isGated ? [] : heard.slice(Math.max(0, from - REACH_FRAMES), to + REACH_FRAMES)
      const floor = {bandPower: floorOf(around, 'bandPower'), totalPower: floorOf(around, 'totalPower')}

      return heard.slice(from, to).map(({atSec, bandPower, totalPower}) => ({atSec, bandPower, totalPower, floor}))
    })
  })
