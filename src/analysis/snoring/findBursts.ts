import {max} from 'd3-array'

import type {Burst} from './Burst'
import {FRAME_SEC} from './createBandMeter'
import {findStretches} from './findStretches'
import {isSnoreLike} from './isSnoreLike'
import type {FrameInRoom, SoundFrame} from './SoundFrame'
import {withRoomFloor} from './withRoomFloor'

// Ratios of power: 4 is 6 dB, 10 is 10 dB and 100 is 20 dB.
const EDGE_OVER_FLOOR = 4
const MIN_PROMINENCE = 10
const PEAK_OVER_EDGE = 100
// A rattling snore drops out for moments.
const MAX_DIP_FRAMES = 3

const peakOf = (frames: SoundFrame[]): number => max(frames, frame => frame.bandPower) ?? 0

const aboveRoom = (frames: FrameInRoom[]): FrameInRoom[][] =>
  findStretches(frames, frame => frame.bandPower > frame.floor.bandPower * EDGE_OVER_FLOOR, MAX_DIP_FRAMES).filter(
    sound => sound.some(frame => frame.bandPower > frame.floor.bandPower * MIN_PROMINENCE)
  )

/** Close to the phone a whole breath stands above the room, and the snore is its loud part. */
const loudParts = (sound: FrameInRoom[]): FrameInRoom[][] => {
  const edge = peakOf(sound) / PEAK_OVER_EDGE

  return findStretches(sound, frame => frame.bandPower > edge, MAX_DIP_FRAMES).filter(
    part => peakOf(part) > edge * MIN_PROMINENCE
  )
}

/** The snore-like bursts in an unbroken series of frames, in order, whatever their rhythm. */
export const findBursts = (frames: SoundFrame[]): Burst[] =>
  withRoomFloor(frames)
    .flatMap(aboveRoom)
    .flatMap(loudParts)
    .filter(part => isSnoreLike(part, part[0].atSec > frames[0].atSec))
    .map(part => ({startSec: part[0].atSec, lengthSec: part.length * FRAME_SEC, peakPower: peakOf(part)}))
